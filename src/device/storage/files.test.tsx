import { createPhone, PLATFORMS } from '../../../test/phone/phone';

const backup = {
  name: 'Rung backup ü.zip',
  mimeType: 'application/zip',
  async produce(append) {
    await append(Uint8Array.of(0, 255));
    await append(Uint8Array.of(9, 128, 9).subarray(1, 2));
  },
};

describe.each(PLATFORMS)('on %s', (os) => {
  let disk;
  let picker;
  let files;

  function pick(choice) {
    picker.choice = { name: 'my log 100%.csv', content: '0123456789', ...choice };
    return files.pick();
  }

  beforeEach(() => {
    const phone = createPhone(os);
    ({ disk, documentPicker: picker } = phone);
    ({ files } = phone.startServices());
  });

  test('a picked file is read in pieces, up to its end, and then removed', async () => {
    const file = await pick();
    const text = async (offset, length) => Buffer.from(await file.read(offset, length)).toString();
    expect(file).toMatchObject({ name: 'my log 100%.csv', sizeBytes: 10 });
    expect(await text(2, 3)).toBe('234');
    expect(await text(8, 100)).toBe('89');
    expect(await text(10, 100)).toBe('');
    expect(await text(2, 0)).toBe('');
    await file.release();
    await file.release();
    expect(disk.files()).toEqual([]);
  });

  test('files of any type are offered', async () => {
    await pick();
    const [{ type }] = picker.native.pick.mock.lastCall;
    expect(type).toEqual([os === 'ios' ? 'public.item' : '*/*']);
  });

  test.each([null, 0, 4])('a reported size of %s is not believed', async (size) => {
    expect(await pick({ size })).toMatchObject({ sizeBytes: 10 });
  });

  test('a huge file can be refused without being copied', async () => {
    const file = await pick({ size: 4e9 });
    expect(file.sizeBytes).toBe(4e9);
    await file.release();
    expect(picker.native.keepLocalCopy).not.toHaveBeenCalled();
    expect(disk.files()).toEqual([]);
  });

  test('an empty file is empty, not an error', async () => {
    const file = await pick({ content: '' });
    expect(file.sizeBytes).toBe(0);
    expect(await file.read(0, 100)).toHaveLength(0);
  });

  test('a saved file has its name and bytes, also over a leftover, and no copy stays', async () => {
    disk.put(`${disk.caches}/exports/${backup.name}`, 'from a killed export');
    expect(await files.save(backup)).toBe('saved');
    expect(picker.saved).toEqual([{ name: backup.name, content: Buffer.of(0, 255, 128) }]);
    expect(disk.files()).toEqual([]);
  });

  test('cancelling either dialog is not an error', async () => {
    picker.cancels = true;
    expect(await pick()).toBeNull();
    expect(await files.save(backup)).toBe('cancelled');
    expect(disk.files()).toEqual([]);
  });

  test('a failure that the library resolves with is an error', async () => {
    picker.failure = 'No space left';
    await expect(files.save(backup)).rejects.toThrow('No space left');
    await expect(pick()).rejects.toThrow('No space left');
  });

  test('a full disk is named as the cause', async () => {
    disk.fill();
    await expect(files.save(backup)).rejects.toThrow('No space');
  });

  test('a file that fails halfway is neither offered nor kept', async () => {
    const produce = (append) =>
      backup.produce(append).then(() => Promise.reject(new Error('Unreadable photo')));
    await expect(files.save({ ...backup, produce })).rejects.toThrow('Unreadable photo');
    expect([...picker.saved, ...disk.files()]).toEqual([]);
  });
});
