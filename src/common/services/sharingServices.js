import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  configure as configureNetInfo,
  refresh as refreshNetworkState,
} from '@react-native-community/netinfo';
import { Buffer } from 'buffer';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createShareClient } from './shareClient.js';

const SENT_FILES_DIRECTORY = `${CachesDirectoryPath}/sent-files`;

function createNetworkStatus() {
  // By default, NetInfo on iOS polls a Google server every minute.
  configureNetInfo({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown; the request itself then decides.
  return { isOnline: async () => (await refreshNetworkState()).isConnected !== false };
}

/** Never rejects: the system eventually clears the cache directory anyway. */
async function deleteFromCache(path) {
  try {
    if (await exists(path)) await unlink(path);
  } catch (error) {
    console.warn(`Cannot delete ${path}`, error);
  }
}

const shareSheet = {
  shareText: (message) => Share.share({ message }),

  async shareFile({ fileName, bytes }) {
    const path = `${SENT_FILES_DIRECTORY}/${fileName}`;
    await mkdir(SENT_FILES_DIRECTORY);
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    await shareAsync(`file://${path}`, { mimeType: 'application/octet-stream' });
  },
};

const documentPicker = {
  /** Returns `{ sizeBytes, readBytes, deleteCopy }` for a copy of the file, or null if the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const path = decodeURIComponent(assets[0].uri.replace('file://', ''));
    return {
      sizeBytes: (await stat(path)).size,
      readBytes: async () => Buffer.from(await readFile(path, 'base64'), 'base64'),
      deleteCopy: () => deleteFromCache(path),
    };
  },
};

export function createSharingServices() {
  // On Android, the receiving app may read a file after the share sheet closes, so it stays until the next start.
  deleteFromCache(SENT_FILES_DIRECTORY);
  return {
    networkStatus: createNetworkStatus(),
    shareSheet,
    documentPicker,
    clipboard: { getText: () => getStringAsync(), setText: (text) => setStringAsync(text) },
    shareClient: createShareClient(Constants.expoConfig.extra.shareServerUrl),
  };
}
