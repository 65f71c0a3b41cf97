import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createPhone, PLATFORMS } from '../../../test/phone/phone';

const BYTES = Uint8Array.from({ length: 70_000 }, (_, index) => index % 256);

describe.each(PLATFORMS)('on %s', (os) => {
  let phone;
  let photos;

  function pick(answer, id = 'a1') {
    const picking = photos.pick(id);
    answer(phone.photoLibrary);
    return picking;
  }

  beforeEach(() => {
    phone = createPhone(os);
    ({ photos } = phone.startServices());
  });

  test('a picked photo is kept under a relative name, and no other copy is left', async () => {
    const result = await pick((library) => library.choose({ content: 'handstand' }));
    expect(result).toEqual({ outcome: 'picked', name: 'photos/a1.jpg' });
    expect(phone.disk.files()).toEqual(['documents/photos/a1.jpg']);
    const uri = await photos.locate(result.name);
    expect(uri).not.toContain(' ');
    expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('handstand');
  });

  test('the picker is asked to re-encode, and for nothing that needs a permission', async () => {
    await pick((library) => library.cancel());
    const [options] = phone.photoLibrary.native.launchImageLibrary.mock.lastCall;
    expect(options.quality).toBeLessThan(1);
    expect(options).toMatchObject({ includeExtra: false, assetRepresentationMode: 'compatible' });
  });

  test('PNG, GIF and WebP keep their kind, and the rest is JPEG', async () => {
    for (const extension of ['png', 'gif', 'webp', 'heic']) {
      await pick((library) => library.choose({ extension }), extension);
    }
    expect((await photos.list()).sort()).toEqual(
      ['gif.gif', 'heic.jpg', 'png.png', 'webp.webp'].map((file) => `photos/${file}`),
    );
  });

  test.each([
    ['cancelling', 'cancelled', (library) => library.cancel()],
    ['a refused permission', 'denied', (library) => library.fail('permission')],
    ['any other error', 'unreadable', (library) => library.fail('others')],
    ['a photo with no width', 'unreadable', (library) => library.choose({ width: 0 })],
    ['a photo with no file', 'unreadable', (library) => library.choose({ content: null })],
  ])('%s gives "%s" and leaves nothing', async (_, outcome, answer) => {
    expect(await pick(answer)).toEqual({ outcome });
    expect(phone.disk.files()).toEqual([]);
  });

  test('a double tap opens one picker, and the first tap gets the photo', async () => {
    const first = photos.pick('a1');
    expect(await pick((library) => library.choose(), 'b2')).toEqual({ outcome: 'cancelled' });
    expect(await first).toEqual({ outcome: 'picked', name: 'photos/a1.jpg' });
  });

  test('bytes read back as written, and a name that is taken is refused', async () => {
    await photos.write('photos/a1.jpg', BYTES);
    await expect(photos.write('photos/a1.jpg', Uint8Array.of(1))).rejects.toThrow('exists');
    await expect(pick((library) => library.choose())).rejects.toThrow('exists');
    expect(Buffer.compare(await photos.read('photos/a1.jpg'), BYTES)).toBe(0);
  });

  test('a missing photo has no address and cannot be removed', async () => {
    expect(await photos.list()).toEqual([]);
    await photos.write('photos/a1.jpg', BYTES);
    await photos.remove('photos/a1.jpg');
    expect(await photos.locate('photos/a1.jpg')).toBeNull();
    await expect(photos.remove('photos/a1.jpg')).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('a name cannot lead out of the photos folder', async () => {
    for (const name of ['photos/../../databases/rung.db', 'photos', 'a1.jpg']) {
      await expect(photos.write(name, BYTES)).rejects.toThrow("not a photo's name");
      await expect(photos.read(name)).rejects.toThrow("not a photo's name");
      await expect(photos.remove(name)).rejects.toThrow("not a photo's name");
      expect(await photos.locate(name)).toBeNull();
    }
  });

  test('removeAll also clears what a killed import or export left, and nothing else', async () => {
    await photos.write('photos/a1.jpg', BYTES);
    phone.disk.put(`${phone.disk.caches}/image_cache/index`, 'not ours');
    phone.disk.put(`${phone.disk.caches}/exports/rung.csv`, 'history');
    const { files } = phone.startServices();
    for (const size of [7, 2 ** 30]) {
      phone.documentPicker.choice = { name: 'log.csv', content: 'history', size };
      await files.pick();
    }

    ({ photos } = phone.startServices());
    await photos.removeAll();
    await photos.removeAll();
    expect(phone.disk.files()).toEqual(['caches/image_cache/index']);
  });
});
