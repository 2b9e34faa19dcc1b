import type { Language } from '../../domain/language';

export interface SpeechSegment {
  text: string;
  language: Language;
}

export interface SpeechService {
  /**
   * Speaks `segments` in order with other audio ducked, replacing any current utterance.
   * Settles once the audio focus is released. `volume` is from 0 to 1.
   */
  speak(segments: readonly SpeechSegment[], volume: number): Promise<void>;
  stop(): Promise<void>;
}

export interface CardNotification {
  placeId: string;
  title: string;
  body: string;
  saveLabel: string;
  goingLabel: string;
  /** The name of the Android notification channel. */
  channelName: string;
}

export interface NotificationResponse {
  action: 'open' | 'save' | 'going';
  placeId: string;
}

export interface NotificationService {
  /** Replaces any earlier card notification. */
  show(notification: CardNotification): Promise<void>;
  dismiss(): Promise<void>;
  /** Call once, while the entry module loads. Each response is delivered once. */
  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): void;
}
