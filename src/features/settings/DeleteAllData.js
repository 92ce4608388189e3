import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { resetUserData } from '../../common/store/settingsSlice.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { useServices } from '../../hooks/useServices.js';

export function DeleteAllData() {
  const { repository } = useServices();
  const dispatch = useDispatch();
  const [status, setStatus] = useState('idle');

  async function deleteAllData() {
    try {
      await repository.deleteAllCoupons();
    } catch {
      setStatus('failed');
      return;
    }
    dispatch(resetUserData());
  }

  return (
    <>
      {status === 'failed' && (
        <Notice tone="error" title="Couldn't delete your data" message="Restart Hoodtime and try again." />
      )}
      <ListCard>
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title="Delete all data"
          onPress={() => setStatus('confirming')}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={status === 'confirming'}
        title="Delete all data?"
        message="This removes every coupon, your records, your settings and the calibration from this phone. It can't be undone. Any purchase is kept, and links you have sent keep working."
        confirmLabel="Delete everything"
        cancelLabel="Keep my data"
        onConfirm={deleteAllData}
        onCancel={() => setStatus('idle')}
      />
    </>
  );
}
