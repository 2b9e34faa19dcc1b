import type { Language } from '../../domain/language';
import { getPlaceName, hasHangul } from '../../domain/places/placeName';
import type { Card } from '../../domain/radar/card';
import { STRINGS_BY_LANGUAGE, type Strings } from '../../i18n';
import type { SpeechSegment } from '../../services/interfaces/announcements';
import { logOnFailure } from '../asyncHelpers';
import { selectPermissions } from '../location/locationSlice';
import { selectLanguage, selectSettings, selectStrings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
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

/** Shows the card as a notification while the radar runs in the background. It alerts once a card. */
export const notifyCard =
  (): AppThunk =>
  async (_dispatch, getState, { notifications, runtime }) => {
    const state = getState();
    const card = selectCard(state);
    const permissions = selectPermissions(state);
    const canNotify =
      permissions.notifications === 'granted' && permissions.backgroundLocation === 'granted';
    if (!card || card.isGoing || state.app.isForeground || !canNotify) return;

    const { placeId, name } = card.place;
    if (runtime.notifiedPlaceId === placeId) return;
    runtime.notifiedPlaceId = placeId;
    const strings = selectStrings(state);
    const notification = {
      placeId,
      title: getPlaceName(name, selectLanguage(state)),
      body: describeCard(card, strings),
      saveLabel: strings.common.save,
      goingLabel: strings.place.going,
      channelName: strings.voice.channelName,
    };
    await logOnFailure('notifications.show', notifications.show(notification));
  };

export const dismissNotification =
  (): AppThunk =>
  (_dispatch, _getState, { notifications }) =>
    logOnFailure('notifications.dismiss', notifications.dismiss());

/** `card` is the new card, or null when the last one was passed. */
export const announceCardChange =
  (card: Card | null): AppThunk =>
  async (dispatch) => {
    await dispatch(dismissNotification());
    if (card) await Promise.all([dispatch(notifyCard()), dispatch(speakCard(card))]);
  };

export const stopAnnouncements =
  (): AppThunk =>
  async (dispatch, _getState, { speech, runtime }) => {
    runtime.notifiedPlaceId = null;
    await Promise.all([
      logOnFailure('speech.stop', speech.stop()),
      dispatch(dismissNotification()),
    ]);
  };
