const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.hoodtime';
const BACKGROUND_COLOR = '#0D1013';

// The share server's public address. Without it, coupons can be sent only as files.
const shareServerUrl = process.env.SHARE_SERVER_URL || undefined;
const appLinkHosts = shareServerUrl?.startsWith('https://') ? [new URL(shareServerUrl).hostname] : [];

/** A right-to-left layout would mirror the gauges, the sliders and the direction of travel. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

module.exports = {
  name: 'Hoodtime',
  slug: 'hoodtime',
  scheme: 'hoodtime',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  extra: { shareServerUrl },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Even an empty list adds the entitlement, which a free Apple account cannot sign.
    associatedDomains: appLinkHosts.length > 0 ? appLinkHosts.map((host) => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'Hoodtime watches the bench under your phone to measure your travel speed. No pictures are saved or sent.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/c/' }],
    })),
  },
  plugins: [
    withLeftToRightLayout,
    [
      'expo-sensors',
      { motionPermission: 'Hoodtime reads how you tilt your phone to measure your torch angles.' },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
