import { createStore, del, entries, set } from 'idb-keyval';
import { createMemoryFileStore } from '../stand-ins/memoryFileStore.js';
import { createStorageStandIns } from '../stand-ins/storageStandIns.js';

/** A memory file store that writes through to IndexedDB. */
function createPersistentFileStore() {
  const memoryStore = createMemoryFileStore();
  const objectStore = createStore('hoodtime-files', 'files');
  const loading = entries(objectStore).then((storedFiles) =>
    storedFiles.forEach(([path, bytes]) => memoryStore.files.set(path, bytes)),
  );
  return {
    ...memoryStore,
    // The repository lists a directory before it uses any file.
    listFiles: (directory) => loading.then(() => memoryStore.listFiles(directory)),
    writeFile: (path, bytes) => memoryStore.writeFile(path, bytes).then(() => set(path, bytes, objectStore)),
    deleteFile: (path) => memoryStore.deleteFile(path).then(() => del(path, objectStore)),
  };
}

/** Rasterizes the SVG inside `element`. view-shot's browser build would clone the whole page for each capture. */
async function capturePng(element) {
  const scale = window.devicePixelRatio;
  const canvas = new OffscreenCanvas(element.clientWidth * scale, element.clientHeight * scale);
  const markup = new XMLSerializer().serializeToString(element.querySelector('svg'));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  canvas.getContext('2d', { willReadFrequently: true }).drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob();
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserStorage({ isPersistent }) {
  const fileStore = isPersistent ? createPersistentFileStore() : createMemoryFileStore();
  return { ...createStorageStandIns({ fileStore, isPersistent }), viewCapture: { capturePng } };
}
