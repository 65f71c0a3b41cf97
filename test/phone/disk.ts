import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** The app's container in a temporary folder, and react-native-fs's native module over it. */
export function createDisk(os) {
  // The space shows up any address that is not encoded or not decoded.
  const root = fs.mkdtempSync(join(tmpdir(), 'rung phone-'));
  const folder = (name) => {
    fs.mkdirSync(join(root, name), { recursive: true });
    return join(root, name);
  };
  const documents = folder('documents');
  const caches = folder('caches');
  const temporary = os === 'ios' ? folder('tmp/') : caches;

  const describe = (path) => {
    const stats = fs.statSync(path);
    return { path, size: stats.size, type: stats.isDirectory() ? '1' : '0' };
  };

  let isFull = false;
  const writing = (write) => async (path, base64) => {
    if (isFull) throw new Error(os === 'ios' ? 'ENOENT: no such file or directory' : 'ENOSPC');
    write(path, base64, 'base64');
  };

  return {
    fill: () => void (isFull = true),
    caches,
    temporary,
    databases: folder('databases'),
    /** Every file in the container, by relative path. */
    files: () =>
      fs
        .readdirSync(root, { recursive: true })
        .filter((path) => fs.statSync(join(root, path)).isFile())
        .sort(),
    put(path, content) {
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, content);
    },
    erase: () => fs.rmSync(root, { recursive: true }),
    native: {
      getConstants: () => ({
        DocumentDirectoryPath: documents,
        CachesDirectoryPath: caches,
        TemporaryDirectoryPath: temporary,
        FileTypeRegular: '0',
        FileTypeDirectory: '1',
      }),
      exists: async (path) => fs.existsSync(path),
      stat: async (path) => describe(path),
      mkdir: async (path) => void fs.mkdirSync(path, { recursive: true }),
      readDir: async (path) =>
        fs.readdirSync(path).map((name) => ({ name, ...describe(join(path, name)) })),
      unlink: async (path) => fs.rmSync(path, { recursive: true }),
      copyFile: async (from, to) => fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL),
      writeFile: writing(fs.writeFileSync),
      appendFile: writing(fs.appendFileSync),
      getFSInfo: async () => ({ freeSpace: isFull ? 0 : 1e9 }),
      readFile: async (path) => fs.readFileSync(path, 'base64'),
      async read(path, length, position) {
        const rest = fs.readFileSync(path).subarray(position);
        if (os === 'android' && length > 0 && rest.length === 0) throw new Error('Read -1 bytes.');
        return (os === 'ios' && length === 0 ? rest : rest.subarray(0, length)).toString('base64');
      },
    },
  };
}
