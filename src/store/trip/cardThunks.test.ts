import {
  CARD_POSITION,
  driveToCard,
  PASSED_POSITION,
  PLACE,
  relaunch,
} from '../../../dev/testing/storeScenario';
import { savePlace } from '../savedPlaces/savedPlaceThunks';
import { dismissCardPlace, goToCardPlace } from './cardThunks';
import { selectCard } from './tripSlice';

const getLog = (app) => app.store.getState().trip.log;

describe('card actions', () => {
  it.each([
    ['passed', () => undefined],
    ['saved', savePlace(PLACE)],
    ['going', goToCardPlace(PLACE.placeId)],
    ['dismissed', dismissCardPlace(PLACE.placeId)],
  ])('store the outcome %s once the place is passed', async (outcome, thunk) => {
    const app = await driveToCard();
    await app.store.dispatch(thunk);
    await app.drive(CARD_POSITION, PASSED_POSITION);
    expect(getLog(await relaunch(app)).announcements).toMatchObject([{ outcome }]);
  });

  it.each([
    ['Save', savePlace(PLACE)],
    ["I'm going", goToCardPlace(PLACE.placeId)],
  ])('keep the card after %s', async (_name, thunk) => {
    const { store } = await driveToCard();
    await store.dispatch(thunk);
    expect(selectCard(store.getState()).place).toEqual(PLACE);
  });

  it('record one visit for a double tap', async () => {
    const app = await driveToCard();
    const thunk = goToCardPlace(PLACE.placeId);
    await Promise.all([app.store.dispatch(thunk), app.store.dispatch(thunk)]);
    expect(getLog(app).visits).toHaveLength(1);
  });

  it.each([
    ["I'm going", goToCardPlace('other')],
    ['a dismissal', dismissCardPlace('other')],
  ])('ignore %s that names another place', async (_name, thunk) => {
    const { store } = await driveToCard();
    const tripBefore = store.getState().trip;
    await store.dispatch(thunk);
    expect(store.getState().trip).toBe(tripBefore);
  });
});
