import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The document picker's native module. A test sets the trainee's answer before it opens. */
export function createDocumentPicker(os, disk) {
  // On iOS the rejection is a plain object, not an Error.
  const cancelled = () => Promise.reject({ code: 'OPERATION_CANCELED' });

  function store(path) {
    disk.put(path, picker.choice.content);
    return pathToFileURL(path).href;
  }

  const picker = {
    /** The `{ name, content }` to open, with a `size` if the provider misreports it. */
    choice: null,
    cancels: false,
    /** Makes copying or saving fail, which the library reports by resolving. */
    failure: null,
    /** Each `{ name, content }` that was saved. */
    saved: [],
    native: {
      pick: jest.fn(async () => {
        if (picker.cancels) return cancelled();
        const { name, content, size = Buffer.byteLength(content) } = picker.choice;
        const inbox = join(disk.temporary, 'app.rung.tracker-Inbox', name);
        const uri = os === 'ios' ? store(inbox) : 'content://downloads/1';
        return [{ uri, name, size, type: 'application/octet-stream' }];
      }),
      keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
        const nothingCopied = os === 'android' && picker.choice.content.length === 0;
        const copyError = picker.failure ?? (nothingCopied ? 'No data was copied' : null);
        if (copyError) return [{ status: 'error', sourceUri: uri, copyError }];
        if (os === 'ios') rmSync(fileURLToPath(uri));
        const localUri = store(join(disk.caches, randomUUID(), fileName));
        return [{ status: 'success', sourceUri: uri, localUri }];
      }),
      saveDocument: async (options) => options,
      async writeDocuments({ sourceUris: [uri], fileName, copy }) {
        if (picker.cancels) return cancelled();
        if (uri.includes(' ')) throw new Error('The address is not percent-encoded.');
        const path = fileURLToPath(uri);
        const name = os === 'ios' ? basename(path) : fileName;
        if (!picker.failure) picker.saved.push({ name, content: readFileSync(path) });
        if (os === 'ios' && !copy) rmSync(path);
        return [{ uri: 'content://downloads/2', name, error: picker.failure }];
      },
    },
  };
  return picker;
}
