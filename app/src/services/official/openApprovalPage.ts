import { Linking } from 'react-native';

/** Opens the system browser, from which the platform links back into the app. */
export async function openApprovalPage(url: string): Promise<void> {
  await Linking.openURL(url);
}
