import { Platform } from 'react-native';

export function findMapsKey(): string | null {
  const key = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    web: process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY,
  });
  return key || null;
}
