import { getDocumentAsync } from 'expo-document-picker';
import { createDevShareClient } from '../devShareClient.js';

async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file }] = assets;
  return {
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: async () => {},
  };
}

/** The query parameter `server=<address>` selects a real share server without a new bundle. */
export function createBrowserSharing() {
  const serverUrl = new URLSearchParams(window.location.search).get('server') ?? undefined;
  return { documentPicker: { pickFile }, shareClient: createDevShareClient(serverUrl) };
}
