import { useSwitches } from '../useSwitches.js';
import { CheckboxControl, ControlSection } from './controls.js';
import { GunControls } from './GunControls.js';

function BackgroundControl({ appState }) {
  const { isActive } = useSwitches(appState.switches);
  return (
    <label>
      Send the app to the background
      <input
        type="checkbox"
        checked={!isActive}
        onChange={(event) => appState.switches.setValues({ isActive: !event.target.checked })}
      />
    </label>
  );
}

export function PhoneControls({ preview }) {
  const { switches } = preview.phone;
  return (
    <>
      <GunControls preview={preview} />
      <ControlSection title="Phone" description="Try these in the middle of a pass or a calibration.">
        <CheckboxControl label="Set the phone down" switches={switches} name="isSetDown" />
        <BackgroundControl appState={preview.services.appState} />
        <CheckboxControl label="Shake the phone" switches={switches} name="isShaking" />
        <CheckboxControl label="Dip it toward the bench and back" switches={switches} name="isDipping" />
      </ControlSection>
      <ControlSection title="Camera" description="Without a view of the bench, the gyro takes over.">
        <CheckboxControl label="Cover the camera" switches={switches} name="isCameraCovered" />
        <CheckboxControl label="Deny the camera" switches={switches} name="isCameraDenied" />
        <CheckboxControl label="Face a plain surface" switches={switches} name="isSurfacePlain" />
        <CheckboxControl label="Make the camera fail" switches={switches} name="hasCameraError" />
      </ControlSection>
    </>
  );
}
