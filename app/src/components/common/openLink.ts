import { Linking } from 'react-native';
import { reportFailure } from './feedback';

export function openLink(url: string): void {
  Linking.openURL(url).catch(reportFailure);
}
