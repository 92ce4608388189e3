import { useSwitches } from '../useSwitches.js';
import { CheckboxControl, ControlSection, SelectControl } from './controls.js';

const DELAYS_MS = { 0: 'None', 4000: '4 seconds', 60000: 'Past the timeout' };

function downloadFile({ fileName, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function SharingControls({ preview }) {
  const { linking, networkStatus, shareClient, shareSheet } = preview.services;
  const { message, file } = useSwitches(shareSheet.switches);
  return (
    <ControlSection title="Sharing" description="What the app hands to the share sheet appears here.">
      <CheckboxControl label="Airplane mode" switches={networkStatus.switches} name="isAirplaneMode" />
      {shareClient.switches && (
        <>
          <CheckboxControl label="Server is offline" switches={shareClient.switches} name="isOffline" />
          <CheckboxControl label="Server refuses" switches={shareClient.switches} name="isRefusing" />
          <SelectControl
            label="Server delay"
            switches={shareClient.switches}
            name="delayMs"
            options={DELAYS_MS}
            parseValue={Number}
          />
        </>
      )}
      {message && (
        <button onClick={() => linking.switches.setValues({ url: message.match(/http\S+/)[0] })}>
          Open the shared link in the app
        </button>
      )}
      {file && <button onClick={() => downloadFile(file)}>Download {file.fileName}</button>}
    </ControlSection>
  );
}
