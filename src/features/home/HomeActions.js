import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useRepeatSetup } from '../../hooks/useRepeatSetup.js';
import { hasPassesLeft } from './draftProgress.js';

function RepeatButton({ coupon, ...buttonProps }) {
  const navigation = useNavigation();
  const setup = useRepeatSetup(coupon);
  return (
    <Button {...buttonProps} label="Run it again" onPress={() => navigation.navigate('Weld', { setup })} />
  );
}

/** Home's footer. The main action resumes `draft` if there is one. */
export function HomeActions({ repeatableCoupon, draft }) {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const isSideBySide = Boolean(repeatableCoupon && (draft || isShortScreen));
  const getLayoutProps = (icon) => (isSideBySide ? { style: styles.halfWidth } : { icon });

  const startButtons = (
    <>
      {repeatableCoupon && <RepeatButton {...getLayoutProps('restart')} coupon={repeatableCoupon} />}
      <Button
        {...getLayoutProps('flash')}
        variant={draft ? 'secondary' : 'primary'}
        label="New weld"
        onPress={() => navigation.navigate('Setup')}
      />
    </>
  );

  return (
    <>
      {isSideBySide ? <Row>{startButtons}</Row> : startButtons}
      {draft && (
        <Button
          variant="primary"
          icon={hasPassesLeft(draft) ? 'play' : 'magnify'}
          label={hasPassesLeft(draft) ? 'Resume weld' : 'Grade weld'}
          onPress={() => navigation.navigate('Weld', { couponId: draft.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flex: 1 },
});
