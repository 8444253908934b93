import { LIMITS } from '@parlark/rules/limits';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What Signed-in devices calls this one. The server names a browser from its User-Agent. */
export const deviceName =
  Platform.OS === 'web' ? undefined : Constants.deviceName?.slice(0, LIMITS.nameLength.max) || undefined;
