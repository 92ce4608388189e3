import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';

/** Resolved on each use and never stored, because iOS moves the app's directory on update. */
function getAbsolutePath(path) {
  return `${DocumentDirectoryPath}/${path}`;
}

/** @type {import('../storage/weldStore.js').FileStore} */
export const fileStore = {
  async writeFile(path, bytes) {
    await mkdir(getAbsolutePath(path.slice(0, path.lastIndexOf('/'))));
    await writeFile(getAbsolutePath(path), Buffer.from(bytes).toString('base64'), 'base64');
  },

  async readFile(path) {
    return Buffer.from(await readFile(getAbsolutePath(path), 'base64'), 'base64');
  },

  deleteFile: (path) => unlink(getAbsolutePath(path)),

  async listFiles(directory) {
    if (!(await exists(getAbsolutePath(directory)))) return [];
    const fileNames = await readdir(getAbsolutePath(directory));
    return fileNames.map((fileName) => `${directory}/${fileName}`);
  },

  getFileUri: (path) => `file://${getAbsolutePath(path)}`,
};
