import type { SpeechSegment, SpeechService } from '../../src/services/interfaces/announcements';

interface FakeSpeechService extends SpeechService {
  /** `text` is the segments' text joined with spaces. */
  utterances: { segments: readonly SpeechSegment[]; text: string; volume: number }[];
  stopCount: number;
}

export function createFakeSpeechService(): FakeSpeechService {
  const speech: FakeSpeechService = {
    utterances: [],
    stopCount: 0,
    speak(segments, volume) {
      const text = segments.map((segment) => segment.text).join(' ');
      speech.utterances.push({ segments, text, volume });
      return Promise.resolve();
    },
    stop() {
      speech.stopCount += 1;
      return Promise.resolve();
    },
  };
  return speech;
}
