import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The image picker's native module. Once it is open, a test answers as the trainee. */
export function createPhotoLibrary(os, disk) {
  // Like the real one, it remembers only the latest launch.
  let respond;

  function temporaryFile(extension, content) {
    const id = randomUUID();
    const name = os === 'ios' ? id.toUpperCase() : `rn_image_picker_lib_temp_${id}`;
    const path = join(disk.temporary, `${name}.${extension}`);
    if (content !== null) disk.put(path, content);
    return pathToFileURL(path).href;
  }

  return {
    /** A `content` of null gives an address with no file behind it. */
    choose({ content = 'pixels', extension = 'jpg', width = 1280 } = {}) {
      if (os === 'android') temporaryFile(extension, 'the full-size original');
      const type = `image/${os === 'android' && extension === 'jpg' ? 'jpeg' : extension}`;
      respond({ assets: [{ uri: temporaryFile(extension, content), type, width }] });
    },
    cancel: () => respond({ didCancel: true }),
    fail: (errorCode) => respond({ errorCode }),
    native: {
      launchImageLibrary: jest.fn((_options, callback) => {
        respond = callback;
      }),
    },
  };
}
