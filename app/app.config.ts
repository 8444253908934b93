import type { ExpoConfig } from 'expo/config';

const APP_ID = 'golf.parlark.app';
const BUILD_NUMBER = 1;
const GREEN = '#004922';

const config: ExpoConfig = {
  name: 'Parlark',
  slug: 'parlark',
  scheme: 'parlark',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: String(BUILD_NUMBER), config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: GREEN },
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-font',
    'expo-localization',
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
  ],
};

export default config;
