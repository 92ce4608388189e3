import { createFakeShareServer } from '../fakeShareServer.js';
import { createSwitches } from '../switches.js';

function createNetworkStatusStandIn() {
  const switches = createSwitches({ isAirplaneMode: false });
  return { isOnline: async () => !switches.getValues().isAirplaneMode, switches };
}

/** Records the last message and the last file that the app shared. */
function createShareSheetStandIn() {
  const switches = createSwitches({ message: null, file: null });
  return {
    shareText: async (message) => switches.setValues({ message }),
    shareFile: async (file) => switches.setValues({ file }),
    switches,
  };
}

/** Picks a file that holds `bytes`. With null, the user cancels. */
function createDocumentPickerStandIn() {
  const switches = createSwitches({ bytes: null });
  async function pickFile() {
    const { bytes } = switches.getValues();
    return bytes && { sizeBytes: bytes.length, readBytes: async () => bytes, deleteCopy: async () => {} };
  }
  return { pickFile, switches };
}

function createClipboardStandIn() {
  const switches = createSwitches({ text: '' });
  return {
    getText: async () => switches.getValues().text,
    setText: async (text) => switches.setValues({ text }),
    switches,
  };
}

export function createSharingStandIns() {
  return {
    networkStatus: createNetworkStatusStandIn(),
    shareSheet: createShareSheetStandIn(),
    documentPicker: createDocumentPickerStandIn(),
    clipboard: createClipboardStandIn(),
    shareClient: createFakeShareServer(),
  };
}
