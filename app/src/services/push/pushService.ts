import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Destination, PushPermission, PushService } from './types';

const CHANNEL = 'group';

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** Android shows neither its permission prompt nor a banner for an app with no channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Invites, messages and results',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushService(): PushService {
  const permission = async (): Promise<PushPermission> => permissionOf(await Notifications.getPermissionsAsync());

  // Without a handler nothing shows while the app is in front. No sound: someone may be putting.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
  });

  return {
    permission,
    async register() {
      await openChannel();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    async schedule({ id, title, body, opens }) {
      if ((await permission()) !== 'granted') return;
      await openChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: opens },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
      });
    },
    receive(listener) {
      function open(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data as Destination);
      }
      // A tap that started the app came before anything could listen.
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
