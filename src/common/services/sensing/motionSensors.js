import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';
import { createImuAssembler } from './imuConversion.js';

/** About 100 Hz. Android samples at its fastest rate and forwards an event once more than this has passed. */
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 8 : 10;

export function createMotionSensors() {
  let latestTimeS = null;

  async function isAvailable() {
    return (await Gyroscope.isAvailableAsync()) && (await Accelerometer.isAvailableAsync());
  }

  /** expo-sensors runs a sensor only while it has listeners. */
  function subscribe(onSample) {
    const assembler = createImuAssembler(Platform.OS, (sample) => {
      latestTimeS = sample.timeS;
      onSample(sample);
    });
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(assembler.addAccelerometerEvent),
      Gyroscope.addListener(assembler.addGyroscopeEvent),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      latestTimeS = null;
    };
  }

  return { isAvailable, subscribe, getLatestTimeS: () => latestTimeS };
}
