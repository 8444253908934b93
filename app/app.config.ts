import type { ExpoConfig } from 'expo/config';

const APP_ID = 'golf.parlark.app';
const BUILD_NUMBER = 1;
const GREEN = '#004922';

/** Expo's template and packages ask for these on Android. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Parlark',
  slug: 'parlark',
  scheme: 'parlark',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    appleTeamId: process.env.APPLE_TEAM_ID,
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: GREEN },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-font',
    'expo-localization',
    './plugins/withLocalNotificationsOnly.cjs',
    'expo-notifications',
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Parlark measures your distance to the green, and finds courses near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Parlark reads your scores from a photo of a paper card.',
        photosPermission: 'Parlark reads your scores from a photo of a paper card.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    './plugins/withRoomForRounds.cjs',
    '@bacons/apple-targets',
    './plugins/withWearApp.cjs',
  ],
};

export default config;
