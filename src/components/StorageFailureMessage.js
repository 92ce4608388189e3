import { Button } from './Button.js';
import { StateMessage } from './StateMessage.js';

/** Fills a screen's body when the database cannot be read. */
export function StorageFailureMessage({ onRetry }) {
  return (
    <StateMessage
      icon="database-alert-outline"
      tone="error"
      title="Can't open your coupons"
      message="Check that your phone has free space and that Hoodtime is up to date. As a last resort, delete all data in Settings to start over."
    >
      <Button variant="text" icon="refresh" label="Try again" onPress={onRetry} />
    </StateMessage>
  );
}
