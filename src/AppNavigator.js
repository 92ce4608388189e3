import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { TouchGuard } from './components/TouchGuard.js';
import { FirstLaunchScreen } from './features/calibration/FirstLaunchScreen.js';
import { RecalibrateScreen } from './features/calibration/RecalibrateScreen.js';
import { CouponDetailScreen } from './features/coupons/CouponDetailScreen.js';
import { CouponsScreen } from './features/coupons/CouponsScreen.js';
import { CutViewScreen } from './features/cut-view/CutViewScreen.js';
import { HomeScreen } from './features/home/HomeScreen.js';
import { InspectionScreen } from './features/inspection/InspectionScreen.js';
import { RecordsScreen } from './features/records/RecordsScreen.js';
import { RunLogScreen } from './features/run-log/RunLogScreen.js';
import { SensorCheckScreen } from './features/sensor-check/SensorCheckScreen.js';
import { DisclaimerScreen } from './features/settings/DisclaimerScreen.js';
import { HelpScreen } from './features/settings/HelpScreen.js';
import { PrivacyScreen } from './features/settings/PrivacyScreen.js';
import { SettingsScreen } from './features/settings/SettingsScreen.js';
import { usePendingPurchaseCheck } from './features/settings/usePendingPurchaseCheck.js';
import { DoorChartScreen } from './features/setup/DoorChartScreen.js';
import { SetupScreen } from './features/setup/SetupScreen.js';
import { ImportScreen } from './features/sharing/ImportScreen.js';
import { ShareScreen } from './features/sharing/ShareScreen.js';
import { WeldScreen } from './features/weld/WeldScreen.js';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** For screens whose own horizontal drags would otherwise trigger iOS's swipe-back. */
const NO_SWIPE_BACK = { gestureEnabled: false };

/** Every screen has its main button at the same position, so a double tap would press two of them. */
function GuardedScreen({ children }) {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      <TouchGuard key={isFocused} />
    </>
  );
}

export function AppNavigator() {
  const isCalibrated = useSelector((state) => state.settings.calibratedAt !== null);
  const isMotionReduced = useReducedMotion();
  usePendingPurchaseCheck();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}
      screenOptions={isMotionReduced ? { ...SCREEN_OPTIONS, animation: 'none' } : SCREEN_OPTIONS}
    >
      {isCalibrated ? (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} options={NO_SWIPE_BACK} />
          <Stack.Screen name="DoorChart" component={DoorChartScreen} />
          <Stack.Screen name="Weld" component={WeldScreen} options={NO_SWIPE_BACK} />
          <Stack.Screen name="Inspection" component={InspectionScreen} />
          <Stack.Screen name="CutView" component={CutViewScreen} options={NO_SWIPE_BACK} />
          <Stack.Screen name="RunLog" component={RunLogScreen} options={NO_SWIPE_BACK} />
          <Stack.Screen name="Coupons" component={CouponsScreen} />
          <Stack.Screen name="CouponDetail" component={CouponDetailScreen} options={NO_SWIPE_BACK} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Records" component={RecordsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Recalibrate" component={RecalibrateScreen} />
          <Stack.Screen name="SensorCheck" component={SensorCheckScreen} />
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </>
      ) : (
        <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
      )}
    </Stack.Navigator>
  );
}
