import type { Photos } from '../../src/ports/photos';
import { chooseFile } from './choose-file';

const FOLDER = 'photos';
const LONGEST_SIDE = 1280;

/** Photos in the browser's private file system. */
export function createBrowserPhotos(isAllowed: () => boolean): Photos {
  const addresses = new Map<string, string>();

  const photos: Photos = {
    async pick(id) {
      if (!isAllowed()) return { outcome: 'denied' };
      const file = await chooseFile('image/*');
      if (!file) return { outcome: 'cancelled' };
      const jpeg = await shrinkToJpeg(file).catch(() => null);
      if (!jpeg) return { outcome: 'unreadable' };
      const name = `${FOLDER}/${id}.jpg`;
      await create(name, jpeg);
      return { outcome: 'picked', name };
    },

    async locate(name) {
      const file = await find(name);
      if (!file) return null;
      const address = addresses.get(name) ?? URL.createObjectURL(file);
      addresses.set(name, address);
      return address;
    },

    async list() {
      const names = [];
      for await (const name of (await openFolder()).keys()) names.push(`${FOLDER}/${name}`);
      return names;
    },

    read: async (name) => new Uint8Array(await (await open(name)).arrayBuffer()),
    write: (name, bytes) => create(name, new Blob([bytes.slice()])),

    async remove(name) {
      await (await openFolder()).removeEntry(nameInFolder(name));
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
    },

    async removeAll() {
      for (const name of await photos.list()) await photos.remove(name);
    },
  };
  return photos;
}

async function openFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
}

function nameInFolder(name: string): string {
  return name.slice(`${FOLDER}/`.length);
}

async function open(name: string): Promise<File> {
  return (await (await openFolder()).getFileHandle(nameInFolder(name))).getFile();
}

function find(name: string): Promise<File | null> {
  return open(name).catch(() => null);
}

async function create(name: string, content: Blob): Promise<void> {
  if (await find(name)) throw new Error(`The file ${name} already exists.`);
  const handle = await (await openFolder()).getFileHandle(nameInFolder(name), { create: true });
  await content.stream().pipeTo(await handle.createWritable());
}

/** As the phone's picker does. */
async function shrinkToJpeg(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
