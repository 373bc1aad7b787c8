// The PushGateway of a phone: the OS's own device token, and no push service in between.
import { PUSH_CHANNEL, pushDataSchema, type PushData } from '@hereabouts/common';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { onForegroundChange } from '../src/core/network';
import { i18n } from '../src/i18n';
import type { PushGateway, PushPermission } from '../src/services/push';

/** Names the one notification that the app shows itself, so that each replaces the last. */
const LABELLED = 'labelled';

export function createSystemPush(): PushGateway {
  // On screen, the app's labelled notification takes the place of the server's generic one.
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      const ours = request.identifier === LABELLED;
      // Android drops the banner of a notification that plays no sound.
      return Promise.resolve({
        shouldShowBanner: ours,
        shouldPlaySound: ours,
        shouldShowList: false,
        shouldSetBadge: false,
      });
    },
  });
  // A label must not wait on the lock screen.
  onForegroundChange(() => void Notifications.dismissNotificationAsync(LABELLED));

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    permission,
    dismissAll: Notifications.dismissAllNotificationsAsync,

    async askPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },

    async register() {
      await createChannel();
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },

    async show({ id, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: LABELLED,
        content: { title, body, data: { id } },
        trigger: Platform.OS === 'android' ? { channelId: PUSH_CHANNEL } : null,
      });
    },

    onReceive(handle) {
      const listener = Notifications.addNotificationReceivedListener((notification) => {
        if (notification.request.identifier !== LABELLED) passOn(notification, handle);
      });
      return () => listener.remove();
    },

    onOpen(handle) {
      function take({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        passOn(notification, handle);
      }
      const listener = Notifications.addNotificationResponseReceivedListener(take);
      const unheard = Notifications.getLastNotificationResponse();
      if (unheard) take(unheard);
      return () => listener.remove();
    },
  };
}

function passOn({ request }: Notifications.Notification, handle: (push: PushData) => void): void {
  const { data } = pushDataSchema.safeParse(request.content.data);
  if (data) handle(data);
}

async function permission(): Promise<PushPermission> {
  // Android 13 says "denied" before it has ever asked, so the status alone cannot tell.
  const { status, canAskAgain, granted } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) {
    return canAskAgain && !granted ? 'unasked' : 'blocked';
  }
  if (Platform.OS !== 'android') return 'granted';
  const channel = await Notifications.getNotificationChannelAsync(PUSH_CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'blocked' : 'granted';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: i18n.t('notifications.newMessages'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}
