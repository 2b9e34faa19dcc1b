import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  CardNotification,
  NotificationResponse,
  NotificationService,
} from '../interfaces/announcements';

/** Identifies the notification, its action category and its Android channel. */
const CARD_ID = 'card';
const RESPONSE_TASK = 'gilmok-notification-response';
const VIBRATION_PATTERN_MS = [0, 200];

const ACTIONS_BY_IDENTIFIER: Partial<Record<string, NotificationResponse['action']>> = {
  [Notifications.DEFAULT_ACTION_IDENTIFIER]: 'open',
  save: 'save',
  going: 'going',
};

const cardDataSchema = z.object({ placeId: z.string() });

/** A task receives the content as Android serialises it, with `dataString` in place of `data`. */
function getPlaceId(content: { data?: unknown; dataString?: string }): string | undefined {
  const data: unknown = content.data ?? JSON.parse(content.dataString ?? 'null');
  return cardDataSchema.safeParse(data).data?.placeId;
}

function dismiss(): Promise<void> {
  return Notifications.dismissNotificationAsync(CARD_ID);
}

async function show(card: CardNotification): Promise<void> {
  // The labels follow the app's language, so the channel and the actions are set each time.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CARD_ID, {
      name: card.channelName,
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
      enableVibrate: true,
      vibrationPattern: VIBRATION_PATTERN_MS,
      showBadge: false,
    });
  }
  const options = { opensAppToForeground: false };
  await Notifications.setNotificationCategoryAsync(CARD_ID, [
    { identifier: 'save', buttonTitle: card.saveLabel, options },
    { identifier: 'going', buttonTitle: card.goingLabel, options },
  ]);
  await Notifications.scheduleNotificationAsync({
    identifier: CARD_ID,
    content: {
      title: card.title,
      body: card.body,
      data: { placeId: card.placeId },
      categoryIdentifier: CARD_ID,
      // A chime would cover the voice. With no vibration either, Android would show no banner.
      sound: false,
      vibrate: VIBRATION_PATTERN_MS,
    },
    trigger: { channelId: CARD_ID },
  });
}

function setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): void {
  // The listener, the task and the launch response can each report the same press.
  const deliveriesByKey = new Map<string, Promise<void>>();

  async function deliver(response: NotificationResponse): Promise<void> {
    try {
      await handler(response);
    } catch (error) {
      console.error(`Notification action "${response.action}" failed`, error);
    }
  }

  async function deliverOnce({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): Promise<void> {
    const action = ACTIONS_BY_IDENTIFIER[actionIdentifier];
    const placeId = getPlaceId(notification.request.content);
    if (action === undefined || placeId === undefined) return;

    Notifications.clearLastNotificationResponse();
    const key = `${notification.date}:${action}:${placeId}`;
    if (!deliveriesByKey.has(key)) deliveriesByKey.set(key, deliver({ action, placeId }));
    await deliveriesByKey.get(key);
  }

  Notifications.addNotificationResponseReceivedListener((response) => void deliverOnce(response));

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void deliverOnce(launchResponse);

  // iOS launches the app for an action. Android starts JavaScript only for a registered task.
  if (Platform.OS === 'android') {
    TaskManager.defineTask<Notifications.NotificationTaskPayload>(
      RESPONSE_TASK,
      async ({ data }) => {
        if ('actionIdentifier' in data) await deliverOnce(data);
      },
    );
    Notifications.registerTaskAsync(RESPONSE_TASK).catch((error: unknown) =>
      console.error(`Registering task "${RESPONSE_TASK}" failed`, error),
    );
  }
}

/** Sets no `setNotificationHandler`, so both platforms show nothing while the app is in front. */
export const notificationService: NotificationService = { show, dismiss, setResponseHandler };
