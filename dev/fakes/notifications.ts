import type {
  CardNotification,
  NotificationResponse,
  NotificationService,
} from '../../src/services/interfaces/announcements';

interface FakeNotificationService extends NotificationService {
  /** The notification that is on display. */
  current: CardNotification | null;
  shown: CardNotification[];
  /** Delivers `response` to the response handler and settles with it. */
  respond(response: NotificationResponse): Promise<void>;
}

export function createFakeNotificationService(): FakeNotificationService {
  let responseHandler: ((response: NotificationResponse) => Promise<void>) | null = null;

  const notifications: FakeNotificationService = {
    current: null,
    shown: [],
    show(notification) {
      notifications.current = notification;
      notifications.shown.push(notification);
      return Promise.resolve();
    },
    dismiss() {
      notifications.current = null;
      return Promise.resolve();
    },
    setResponseHandler(handler) {
      responseHandler = handler;
    },
    async respond(response) {
      if (!responseHandler) throw new Error('setResponseHandler has not been called');
      await responseHandler(response);
    },
  };
  return notifications;
}
