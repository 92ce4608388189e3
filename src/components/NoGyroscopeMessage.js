import { StateMessage } from './StateMessage.js';

export function NoGyroscopeMessage() {
  return (
    <StateMessage
      icon="compass-off-outline"
      tone="warning"
      title="This phone has no gyroscope"
      message="Hoodtime needs one to read your torch angles, so you can't weld on this phone. You can still open, turn and cut coupons that other welders send you."
    />
  );
}
