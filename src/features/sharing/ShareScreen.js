import { Button } from '../../components/Button.js';
import { CouponCard } from '../../components/coupon/CouponCard.js';
import { CouponGate } from '../../components/coupon/CouponGate.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ShortDisclaimer } from '../../components/ShortDisclaimer.js';
import { getFailureCause } from './failureCauses.js';
import { ShareLinkCard } from './ShareLinkCard.js';
import { TransferProgress } from './TransferProgress.js';
import { useShare } from './useShare.js';

const TITLE = 'Share coupon';

function ShareStatus({ url, error, progress }) {
  if (url) return <ShareLinkCard url={url} />;
  if (!error) return <TransferProgress label="Uploading" progress={progress} />;
  return (
    <Notice
      tone="error"
      icon="cloud-off-outline"
      title="Can't send offline"
      message={`${getFailureCause(error)} Your coupon is still saved.`}
    />
  );
}

function ShareButtons({ url, error, startUpload, sendLink, sendFile, onCancel }) {
  return (
    <>
      <Button icon="file-send-outline" label="Send as file" onPress={sendFile} />
      {url && <Button variant="primary" icon="share-variant" label="Send link" onPress={sendLink} />}
      {error && <Button variant="primary" label="Try again" onPress={startUpload} />}
      {!url && !error && <Button label="Cancel" onPress={onCancel} />}
    </>
  );
}

function ShareContent({ weld, onCancel }) {
  const share = useShare(weld);
  return (
    <Screen title={TITLE} footer={<ShareButtons {...share} onCancel={onCancel} />}>
      <ShareStatus {...share} />
      {share.hasSheetFailed && (
        <Notice
          tone="error"
          title="The share sheet didn't open"
          message="Check your free storage and try again."
        />
      )}
      <CouponCard weld={weld} />
      <ShortDisclaimer />
    </Screen>
  );
}

export function ShareScreen({ navigation, route }) {
  return (
    <CouponGate couponId={route.params.couponId} title={TITLE}>
      {(weld) => <ShareContent weld={weld} onCancel={() => navigation.goBack()} />}
    </CouponGate>
  );
}
