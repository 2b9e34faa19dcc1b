import { setImmediate } from 'node:timers/promises';

import {
  CARD_POSITION,
  createDeferred,
  createNorthboundFixes,
  driveToCard,
  PASSED_POSITION,
  PLACE,
  relaunch,
  relaunchHeadless,
} from '../../../dev/testing/storeScenario';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { selectIsPlaceSaved } from '../savedPlaces/savedPlacesSlice';
import { updateSettings } from '../settings/settingsThunks';
import { dismissCardPlace, goToCardPlace } from './cardThunks';
import { selectCard } from './tripSlice';
import { endTrip, setTripVoice } from './tripThunks';

const MARKET = { ...PLACE, source: 'market', name: '북평민속시장', marketDays: [3, 8] };
const NEXT_PLACE = { ...PLACE, placeId: 'place-2', ...offsetFromStart(9.6, -0.3) };

const listSpokenTexts = (app) => app.services.speech.utterances.map(({ text }) => text);

async function setForeground(app, isForeground) {
  app.services.lifecycle.setForeground(isForeground);
  await setImmediate();
}

const driveToCardInBackground = (options) =>
  driveToCard(options, (app) => setForeground(app, false));

afterEach(() => jest.restoreAllMocks());

describe('voice', () => {
  const VIEWPOINT = { ...PLACE, ...offsetFromStart(5, 0.3), source: 'viewpoint' };
  const SUNSET_OPTIONS = { places: [VIEWPOINT], sunsetTime: '14:35' };
  const FESTIVAL = {
    ...PLACE,
    source: 'festival',
    festivalStart: '2026-05-10',
    festivalEnd: '2026-05-17',
  };

  it.each([
    ['en', {}, 'Chuam Beach. On your right in 5 minutes.'],
    ['en', { places: [MARKET] }, '북평민속시장 Market day today. On your right in 5 minutes.'],
    ['en', { places: [FESTIVAL] }, 'Chuam Beach. Ends Sunday. On your right in 5 minutes.'],
    [
      'en',
      SUNSET_OPTIONS,
      'Chuam Beach. Sunset 30 minutes after you arrive. On your right in 5 minutes.',
    ],
    ['ko', {}, 'Chuam Beach. 5분 뒤 오른쪽에 있어요.'],
    ['ko', { places: [MARKET] }, '북평민속시장. 오늘 장날이에요. 5분 뒤 오른쪽에 있어요.'],
    ['ko', { places: [FESTIVAL] }, 'Chuam Beach. 일요일에 끝나요. 5분 뒤 오른쪽에 있어요.'],
    ['ko', SUNSET_OPTIONS, 'Chuam Beach. 도착하고 30분 뒤에 해가 져요. 5분 뒤 오른쪽에 있어요.'],
  ])('says sentence %# in %s', async (language, options, expectedText) => {
    expect(listSpokenTexts(await driveToCard({ language, ...options }))).toEqual([expectedText]);
  });

  it('gives a Korean name a Korean segment in English', async () => {
    const app = await driveToCard({ places: [MARKET] });
    expect(app.services.speech.utterances[0].segments).toEqual([
      { text: '북평민속시장', language: 'ko' },
      { text: 'Market day today. On your right in 5 minutes.', language: 'en' },
    ]);
  });

  it('speaks at the volume of the settings', async () => {
    const app = await driveToCard({}, ({ store }) =>
      store.dispatch(updateSettings({ volume: 0.4 })),
    );
    expect(app.services.speech.utterances[0].volume).toBe(0.4);
  });

  it.each([
    ['the voice is off', setTripVoice(false)],
    ['the volume is 0', updateSettings({ volume: 0 })],
  ])('shows the card silently when %s', async (_name, thunk) => {
    const app = await driveToCard({}, ({ store }) => store.dispatch(thunk));
    expect(selectCard(app.store.getState()).place).toEqual(PLACE);
    expect(listSpokenTexts(app)).toEqual([]);
  });

  it.each([
    ['turning the voice off', setTripVoice(false)],
    ['dismissing the card', dismissCardPlace(PLACE.placeId)],
    ['ending the trip', endTrip()],
  ])('stops on %s', async (_name, thunk) => {
    const app = await driveToCard();
    await app.store.dispatch(thunk);
    expect(app.services.speech.stopCount).toBe(1);
  });

  it('goes on to the next card after a failure to speak', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await driveToCard({ places: [PLACE, NEXT_PLACE] }, ({ services }) => {
      jest.spyOn(services.speech, 'speak').mockRejectedValueOnce(new Error('No engine'));
    });
    await app.drive(CARD_POSITION, PASSED_POSITION);
    expect(listSpokenTexts(app)).toEqual(['Chuam Beach. On your left in 4 minutes.']);
  });
});

describe('the notification', () => {
  it('replaces the card in the background', async () => {
    const app = await driveToCardInBackground({ places: [MARKET], language: 'ko' });
    expect(app.services.notifications.current).toMatchObject({
      placeId: MARKET.placeId,
      title: '북평민속시장',
      body: '오늘 장날이에요. 5분 뒤 오른쪽에 있어요.',
    });
  });

  it('is not shown in the foreground', async () => {
    expect((await driveToCard()).services.notifications.shown).toEqual([]);
  });

  it.each(['notifications', 'backgroundLocation'])('is not shown with %s denied', async (kind) => {
    const app = await driveToCardInBackground({ permissions: { [kind]: 'denied' } });
    expect(app.services.notifications.shown).toEqual([]);
  });

  it('is shown when the user leaves the app during a card', async () => {
    const app = await driveToCard();
    await setForeground(app, false);
    expect(app.services.notifications.shown).toHaveLength(1);
  });

  it('is not shown for a place that the user is going to', async () => {
    const app = await driveToCard();
    await app.store.dispatch(goToCardPlace(PLACE.placeId));
    await setForeground(app, false);
    expect(app.services.notifications.shown).toEqual([]);
  });

  it('alerts once for each card', async () => {
    const app = await driveToCardInBackground({ places: [PLACE, NEXT_PLACE] });
    await app.drive(CARD_POSITION, offsetFromStart(11));
    const placeIds = app.services.notifications.shown.map(({ placeId }) => placeId);
    expect(placeIds).toEqual([PLACE.placeId, NEXT_PLACE.placeId]);
  });

  it('is removed when the place is passed', async () => {
    const app = await driveToCardInBackground();
    await app.drive(CARD_POSITION, PASSED_POSITION);
    expect(app.services.notifications.current).toBeNull();
  });

  it('is removed when the app is opened', async () => {
    const app = await driveToCardInBackground();
    await setForeground(app, true);
    expect(app.services.notifications.current).toBeNull();
  });

  it('is removed when the app is opened while it is being shown', async () => {
    const app = await driveToCard();
    const { notifications } = app.services;
    const { show } = notifications;
    const delay = createDeferred();
    notifications.show = (notification) => delay.promise.then(() => show(notification));
    await setForeground(app, false);
    await setForeground(app, true);
    delay.resolve();
    await setImmediate();
    expect(notifications.shown).toHaveLength(1);
    expect(notifications.current).toBeNull();
  });

  it('is removed by a launch that finds its card gone', async () => {
    const app = await driveToCardInBackground();
    const notification = app.services.notifications.current;
    await app.drive(CARD_POSITION, PASSED_POSITION);
    const fixes = createNorthboundFixes(app, 6, 1);
    const { services } = relaunchHeadless(app);
    services.notifications.current = notification;
    await services.location.emitBackgroundFixes(fixes);
    expect(services.notifications.current).toBeNull();
  });

  it('does not return when the user opens the app, mutes it and leaves', async () => {
    const app = await driveToCardInBackground();
    await setForeground(app, true);
    await app.store.dispatch(setTripVoice(false));
    await setForeground(app, false);
    expect(app.services.notifications.shown).toHaveLength(1);
  });

  it('does not return after a headless relaunch', async () => {
    const app = await driveToCardInBackground();
    const fixes = createNorthboundFixes(app, 0.5, 3);
    const { services } = relaunchHeadless(app);
    await services.location.emitBackgroundFixes(fixes);
    expect(services.notifications.shown).toEqual([]);
  });

  it('does not return when the user relaunches the app and leaves', async () => {
    const app = await relaunch(await driveToCardInBackground());
    await setForeground(app, false);
    expect(app.services.notifications.shown).toEqual([]);
  });
});

describe('a notification action with no UI', () => {
  async function respond(action) {
    const app = relaunchHeadless(await driveToCardInBackground());
    await app.services.notifications.respond({ action, placeId: PLACE.placeId });
    return app;
  }

  it('stores the place for Save', async () => {
    const { store } = await relaunch(await respond('save'));
    expect(selectIsPlaceSaved(store.getState(), PLACE.placeId)).toBe(true);
  });

  it("stores a visit for I'm going", async () => {
    const { store } = await relaunch(await respond('going'));
    expect(store.getState().trip.log.visits).toMatchObject([{ place: PLACE }]);
  });

  it('asks the router to open the place for a tap', async () => {
    const { store } = await respond('open');
    expect(store.getState().app.placeIdToOpen).toBe(PLACE.placeId);
  });

  it('removes the notification', async () => {
    const { services } = await driveToCardInBackground();
    await services.notifications.respond({ action: 'save', placeId: PLACE.placeId });
    expect(services.notifications.current).toBeNull();
  });
});

describe('a Save that arrives after the place is passed', () => {
  async function saveLate() {
    const app = await driveToCardInBackground({ places: [PLACE, NEXT_PLACE] });
    await app.drive(CARD_POSITION, PASSED_POSITION);
    await app.services.notifications.respond({ action: 'save', placeId: PLACE.placeId });
    return app;
  }

  it('saves that place', async () => {
    expect((await saveLate()).store.getState().savedPlaces.ids).toEqual([PLACE.placeId]);
  });

  it("keeps the next card's notification", async () => {
    expect((await saveLate()).services.notifications.current.placeId).toBe(NEXT_PLACE.placeId);
  });
});
