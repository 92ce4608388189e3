import { Buffer } from 'buffer';
import { createSwitches } from '../switches.js';

/**
 * A FileStore whose `files` is a Map from path to bytes.
 * `isWriteFailing` acts as a full disk, on which an empty file still fits.
 */
export function createMemoryFileStore() {
  const files = new Map();
  const switches = createSwitches({ isWriteFailing: false });
  return {
    files,
    switches,

    async writeFile(path, bytes) {
      if (switches.getValues().isWriteFailing && bytes.length > 0) {
        throw new Error(`ENOSPC: cannot write ${path}`);
      }
      files.set(path, bytes);
    },

    async readFile(path) {
      if (!files.has(path)) throw new Error(`ENOENT: cannot read ${path}`);
      return files.get(path);
    },

    async deleteFile(path) {
      if (!files.delete(path)) throw new Error(`ENOENT: cannot delete ${path}`);
    },

    listFiles: async (directory) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),

    getFileUri: (path) => `data:image/png;base64,${Buffer.from(files.get(path) ?? []).toString('base64')}`,
  };
}
