import { CachesDirectoryPath, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { refresh as refreshNetworkState } from '@react-native-community/netinfo';
import { Buffer } from 'buffer';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createShareClient } from './shareClient.js';

const networkStatus = {
  // `isConnected` is null while the state is unknown; the request itself then decides.
  isOnline: async () => (await refreshNetworkState()).isConnected !== false,
};

const shareSheet = {
  shareText: (message) => Share.share({ message }),

  async shareFile({ fileName, bytes }) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    await shareAsync(`file://${path}`, { mimeType: 'application/octet-stream' });
  },
};

const documentPicker = {
  /** Returns `{ sizeBytes, readBytes }`, or null if the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const path = decodeURIComponent(assets[0].uri.replace('file://', ''));
    return {
      sizeBytes: (await stat(path)).size,
      readBytes: async () => Buffer.from(await readFile(path, 'base64'), 'base64'),
    };
  },
};

export function createSharingServices() {
  return {
    networkStatus,
    shareSheet,
    documentPicker,
    clipboard: { getText: () => getStringAsync(), setText: (text) => setStringAsync(text) },
    shareClient: createShareClient(Constants.expoConfig.extra.shareServerUrl),
  };
}
