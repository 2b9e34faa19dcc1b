import { Platform } from 'react-native';

import { notificationService } from './notifications';
import { expoNotifications } from './testDoubles/expoNotifications';
import { runTask } from './testDoubles/expoTaskManager';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./testDoubles/expoNotifications').expoNotifications,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('./testDoubles/expoTaskManager').expoTaskManager,
);

const TAP = expoNotifications.DEFAULT_ACTION_IDENTIFIER;
const CARD = {
  placeId: 'mk-1',
  title: 'Bukpyeong Market',
  body: 'In 5 minutes.',
  saveLabel: 'Save',
  goingLabel: "I'm going",
  channelName: 'Finds ahead',
};

const listRequests = () => expoNotifications.scheduleNotificationAsync.mock.calls.flat();

function createResponse(actionIdentifier, content = { data: { placeId: 'mk-1' } }) {
  return { actionIdentifier, notification: { date: 1000, request: { content } } };
}

function emitResponse(response) {
  expoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function setHandler(handler = jest.fn()) {
  notificationService.setResponseHandler(handler);
  return handler;
}

beforeEach(() => jest.clearAllMocks());

describe('show', () => {
  it('posts the card with its place id', async () => {
    await notificationService.show(CARD);
    expect(listRequests()).toMatchObject([
      { content: { title: CARD.title, body: CARD.body, data: { placeId: 'mk-1' } } },
    ]);
  });

  it('uses one identifier for every card and for dismissal', async () => {
    await notificationService.show(CARD);
    await notificationService.show({ ...CARD, placeId: 'mk-2' });
    await notificationService.dismiss();
    const [dismissedId] = expoNotifications.dismissNotificationAsync.mock.lastCall;
    expect(listRequests().map((request) => request.identifier)).toEqual([dismissedId, dismissedId]);
  });

  it('offers two actions that do not open the app', async () => {
    await notificationService.show(CARD);
    const options = { opensAppToForeground: false };
    expect(expoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      listRequests()[0].content.categoryIdentifier,
      [
        { identifier: 'save', buttonTitle: 'Save', options },
        { identifier: 'going', buttonTitle: "I'm going", options },
      ],
    );
  });
});

describe('responses', () => {
  it.each([
    [TAP, 'open'],
    ['save', 'save'],
    ['going', 'going'],
  ])('delivers %s as %s', (actionIdentifier, action) => {
    const handler = setHandler();
    emitResponse(createResponse(actionIdentifier));
    expect(handler.mock.calls).toEqual([[{ action, placeId: 'mk-1' }]]);
  });

  it('delivers the tap that launched the app once', () => {
    expoNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(TAP));
    const handler = setHandler();
    emitResponse(createResponse(TAP));
    expect(handler.mock.calls).toEqual([[{ action: 'open', placeId: 'mk-1' }]]);
  });

  it('clears a delivered response, so that a reload does not repeat it', () => {
    setHandler();
    emitResponse(createResponse(TAP));
    expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a notification without a place id', () => {
    const handler = setHandler();
    emitResponse(createResponse(TAP, { data: {} }));
    expect(handler).not.toHaveBeenCalled();
  });

  it('logs a handler that rejects', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const failure = new Error('Disk full');
    setHandler(jest.fn().mockRejectedValue(failure));
    emitResponse(createResponse('save'));
    await new Promise(setImmediate);
    expect(logError).toHaveBeenCalledWith('Notification action "save" failed', failure);
  });
});

if (Platform.OS === 'android') {
  const runSaveTask = () =>
    runTask(
      expoNotifications.registerTaskAsync.mock.lastCall[0],
      createResponse('save', { dataString: '{"placeId":"mk-1"}' }),
    );

  it('posts on a named channel that shows a banner without a chime', async () => {
    await notificationService.show(CARD);
    expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      listRequests()[0].trigger.channelId,
      expect.objectContaining({
        name: 'Finds ahead',
        importance: expoNotifications.AndroidImportance.HIGH,
        sound: null,
      }),
    );
  });

  it('delivers an action through the headless task', async () => {
    const handler = setHandler();
    await runSaveTask();
    expect(handler.mock.calls).toEqual([[{ action: 'save', placeId: 'mk-1' }]]);
  });

  it('keeps the task alive for a delivery that the listener began', async () => {
    let completedCount = 0;
    setHandler(async () => {
      await new Promise(setImmediate);
      completedCount += 1;
    });
    emitResponse(createResponse('save'));
    await runSaveTask();
    expect(completedCount).toBe(1);
  });
} else {
  it('registers no task, which would need the remote-notification background mode', () => {
    setHandler();
    expect(expoNotifications.registerTaskAsync).not.toHaveBeenCalled();
  });
}
