import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { setupSchema } from '../../common/welding/setupSchema.js';
import { CouponGate } from '../../components/coupon/CouponGate.js';
import { NoGyroscopeMessage } from '../../components/NoGyroscopeMessage.js';
import { Screen } from '../../components/Screen.js';
import { useCoupon } from '../../hooks/useCoupon.js';
import { useHasMotionSensors } from '../../hooks/useHasMotionSensors.js';
import { useServices } from '../../hooks/useServices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { ActiveWeld } from './ActiveWeld.js';
import { createWeldDraft } from './session/weldDraft.js';

/** A draft that was left after its last pass needs only what "Done" would have done. */
function FinishedWeldRedirect({ setup, storedWeld }) {
  const navigation = useNavigation();
  const services = useServices();
  useEffect(() => {
    createWeldDraft({ setup, storedWeld, services }).savePasses({ isDraft: false });
    navigation.replace('Inspection', { couponId: storedWeld.coupon.id, isNewWeld: true });
  }, [navigation, services, setup, storedWeld]);
  return null;
}

function ResumedWeld({ couponId, nextPassIndex }) {
  const { weld } = useCoupon(couponId);
  const { hand } = useSettings();
  // The session changes and can delete the stored draft, so only its first version is used.
  const [draftProps, setDraftProps] = useState(null);
  if (weld && !draftProps) {
    setDraftProps({ storedWeld: weld, setup: setupSchema.parse({ ...weld.coupon, hand }) });
  }

  if (!draftProps) {
    return (
      <CouponGate couponId={couponId} title="Weld">
        {() => null}
      </CouponGate>
    );
  }
  if (draftProps.storedWeld.passes.length === draftProps.setup.passCount) {
    return <FinishedWeldRedirect {...draftProps} />;
  }
  return <ActiveWeld {...draftProps} nextPassIndex={nextPassIndex} />;
}

/** Route parameters: `{ setup }` for a new weld, or `{ couponId }` to resume a draft. */
export function WeldScreen({ route }) {
  const { setup, couponId, nextPassIndex } = route.params;
  const hasMotionSensors = useHasMotionSensors();
  if (!hasMotionSensors) {
    return (
      <Screen title="Weld">
        <NoGyroscopeMessage />
      </Screen>
    );
  }
  if (couponId) return <ResumedWeld couponId={couponId} nextPassIndex={nextPassIndex} />;
  return <ActiveWeld setup={setup} nextPassIndex={nextPassIndex} />;
}
