import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { importFromLink, importPickedFile } from '../../common/sharing/couponTransfer.js';
import { Button } from '../../components/Button.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { StateMessage } from '../../components/StateMessage.js';
import { useServices } from '../../hooks/useServices.js';
import { ImportForm } from './ImportForm.js';
import { ImportResult } from './ImportResult.js';
import { useTransfer } from './useTransfer.js';

const TITLE = 'Import a coupon';

/** With the route parameter `url`, the import starts at once. */
export function ImportScreen({ navigation, route }) {
  const services = useServices();
  const incomingUrl = route.params?.url;
  const [text, setText] = useState(incomingUrl ?? '');
  const { transfer, startTransfer, cancelTransfer } = useTransfer();

  useEffect(() => {
    if (incomingUrl) startTransfer((options) => importFromLink(services, incomingUrl, options));
  }, [incomingUrl, services, startTransfer]);

  if (transfer.result) {
    const openCoupon = () => navigation.replace('CouponDetail', { couponId: transfer.result.couponId });
    return <ImportResult title={TITLE} {...transfer.result} onOpen={openCoupon} />;
  }
  if (transfer.status === 'running') {
    return (
      <Screen title={TITLE} footer={<Button label="Cancel" onPress={cancelTransfer} />}>
        <StateMessage title="Getting the coupon" message="It is checked before it is saved.">
          <ProgressBar label="Download" progress={transfer.progress} />
        </StateMessage>
      </Screen>
    );
  }
  // Neither iOS nor an edge-to-edge Android window shrinks for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen title={TITLE}>
        <ImportForm
          text={text}
          error={transfer.error}
          onChangeText={setText}
          onOpenLink={() => startTransfer((options) => importFromLink(services, text, options))}
          onChooseFile={() => startTransfer(() => importPickedFile(services))}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
