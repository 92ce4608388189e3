import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useRepeatSetup } from '../../hooks/useRepeatSetup.js';
import { hasPassesLeft } from './draftProgress.js';

function RepeatButton({ coupon, icon }) {
  const navigation = useNavigation();
  const setup = useRepeatSetup(coupon);
  return <Button icon={icon} label="Run it again" onPress={() => navigation.navigate('Weld', { setup })} />;
}

/** Home's footer. The main action resumes `draft` if there is one. */
export function HomeActions({ repeatableCoupon, draft }) {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const isSideBySide = Boolean(repeatableCoupon && (draft || isShortScreen));

  const startButtons = [
    repeatableCoupon && (
      <RepeatButton key="repeat" icon={isSideBySide ? undefined : 'restart'} coupon={repeatableCoupon} />
    ),
    <Button
      key="new"
      icon={isSideBySide ? undefined : 'flash'}
      variant={draft ? 'secondary' : 'primary'}
      label="New weld"
      onPress={() => navigation.navigate('Setup')}
    />,
  ];

  return (
    <>
      {isSideBySide ? <ButtonRow>{startButtons}</ButtonRow> : startButtons}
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
