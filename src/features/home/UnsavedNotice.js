import { useState } from 'react';
import { formatCount } from '../../common/units/format.js';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useServices } from '../../hooks/useServices.js';

/** Keeps offering a retry for welds whose save failed, after the user has left their inspection. */
export function UnsavedNotice({ welds }) {
  const { repository } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);

  async function retrySaves() {
    setIsSaving(true);
    // A weld that fails again stays in `welds`.
    await Promise.allSettled(welds.map((weld) => repository.saveWeld(weld)));
    setIsSaving(false);
    setHasRetried(true);
  }

  return (
    <Notice
      tone="error"
      title={`${formatCount(welds.length, 'weld')} ${hasRetried ? 'still not saved' : 'not saved'}`}
      message="Free up some space on your phone. Unsaved welds are lost when Hoodtime closes."
    >
      <Button label="Save again" isLoading={isSaving} isDisabled={isSaving} onPress={retrySaves} />
    </Notice>
  );
}
