import type { Language } from '../../domain/language';
import { getPlaceName, hasHangul } from '../../domain/places/placeName';
import type { Card } from '../../domain/radar/card';
import { STRINGS_BY_LANGUAGE, type Strings } from '../../i18n';
import type { SpeechSegment } from '../../services/interfaces/announcements';
import { logOnFailure } from '../asyncHelpers';
import { enqueueWrite } from '../enqueueWrite';
import { selectPermissions } from '../location/locationSlice';
import { selectLanguage, selectSettings, selectStrings } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../types';
import { checkpointTrip } from './checkpoint';
import { selectCard, selectTrip } from './tripSlice';

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Market day today. On your right in 5 minutes." */
function describeCard(card: Card, { voice }: Strings): string {
  const sentences = card.reason
    ? [voice.reason(card.reason), voice.arrival(card)]
    : [voice.arrival(card)];
  return sentences.map((sentence) => `${capitalize(sentence)}.`).join(' ');
}

/** A Korean name is spoken by a Korean voice, whatever the app's language. */
function createSpeechSegments(card: Card, language: Language): SpeechSegment[] {
  const { name } = card.place;
  const description = describeCard(card, STRINGS_BY_LANGUAGE[language]);
  if (language === 'ko' || !hasHangul(name)) return [{ text: `${name}. ${description}`, language }];
  return [
    { text: name, language: 'ko' },
    { text: description, language },
  ];
}

const speakCard =
  (card: Card): AppThunk =>
  async (_dispatch, getState, { speech }) => {
    const state = getState();
    const { volume } = selectSettings(state);
    if (!selectTrip(state)?.voiceOn || volume === 0) return;
    await logOnFailure(
      'speech.speak',
      speech.speak(createSpeechSegments(card, selectLanguage(state)), volume),
    );
  };

/** The card is a notification only while the radar runs in the background. */
function selectBackgroundCard(state: RootState): Card | null {
  const card = selectCard(state);
  const { notifications, backgroundLocation } = selectPermissions(state);
  const isPermitted = notifications === 'granted' && backgroundLocation === 'granted';
  return isPermitted && !state.app.isForeground && !card?.isGoing ? card : null;
}

/** Resolves to the placeId of the card to notify, or to null when there is none or it has alerted. */
const markCardNotified = (): AppThunk<string | null> =>
  enqueueWrite(async (dispatch, getState) => {
    const { active, log } = getState().trip;
    const placeId = selectBackgroundCard(getState())?.place.placeId;
    if (!active || !placeId || placeId === active.notifiedPlaceId) return null;
    await dispatch(checkpointTrip({ ...active, notifiedPlaceId: placeId }, log));
    return placeId;
  });

const showNotification =
  (placeId: string): AppThunk =>
  (_dispatch, getState, { notifications, runtime }) =>
    runtime.notificationMutex.runExclusive(async () => {
      const state = getState();
      const card = selectBackgroundCard(state);
      if (card?.place.placeId !== placeId) return;
      const strings = selectStrings(state);
      await notifications.show({
        placeId,
        title: getPlaceName(card.place.name, selectLanguage(state)),
        body: describeCard(card, strings),
        saveLabel: strings.common.save,
        goingLabel: strings.place.going,
        channelName: strings.voice.channelName,
      });
    });

/** Alerts once a card, across relaunches too. */
export const notifyCard = (): AppThunk => async (dispatch) => {
  const placeId = await dispatch(markCardNotified());
  if (placeId) await logOnFailure('notifications.show', dispatch(showNotification(placeId)));
};

/** Waits for a notification that is being shown, which would otherwise outlast the dismissal. */
export const dismissNotification =
  (): AppThunk =>
  (_dispatch, _getState, { notifications, runtime }) =>
    runtime.notificationMutex.runExclusive(() =>
      logOnFailure('notifications.dismiss', notifications.dismiss()),
    );

/** `card` is the new card, or null when the last one was passed. */
export const announceCardChange =
  (card: Card | null): AppThunk =>
  async (dispatch) => {
    const dismissal = dispatch(dismissNotification());
    if (card) await Promise.all([dispatch(notifyCard()), dispatch(speakCard(card))]);
    await dismissal;
  };

export const stopAnnouncements =
  (): AppThunk =>
  async (dispatch, _getState, { speech }) => {
    await Promise.all([
      logOnFailure('speech.stop', speech.stop()),
      dispatch(dismissNotification()),
    ]);
  };
