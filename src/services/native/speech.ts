import { Mutex } from 'async-mutex';
import * as Speech from 'expo-speech';

import type { SpeechSegment, SpeechService } from '../interfaces/announcements';
import { createAudioFocus } from './audioFocus';

/** Android runs timers in the background only during a job, which lasts at most 15 s. */
const WATCHDOG_TIMEOUT_MS = 12_000;

type SegmentOutcome = 'done' | 'stopped';

function speakSegment({ text, language }: SpeechSegment, volume: number): Promise<SegmentOutcome> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      // Android passes this to `Locale(language)`, which does not parse a tag such as "ko-KR".
      language,
      volume,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: (cause) => reject(new Error(`Speech failed for language "${language}"`, { cause })),
    });
  });
}

/** Rejects when the engine reports an error, or reports nothing before the watchdog timeout. */
async function speakSegments(
  segments: readonly SpeechSegment[],
  volume: number,
  signal: AbortSignal,
): Promise<void> {
  let watchdogTimer: ReturnType<typeof setTimeout> | undefined;
  const cancellation = new Promise<SegmentOutcome>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve('stopped'));
    watchdogTimer = setTimeout(
      () => reject(new Error(`Speech did not finish within ${WATCHDOG_TIMEOUT_MS} ms`)),
      WATCHDOG_TIMEOUT_MS,
    );
  });
  try {
    for (const segment of segments) {
      if (signal.aborted) return;
      const outcome = await Promise.race([speakSegment(segment, volume), cancellation]);
      if (outcome === 'stopped') return;
    }
  } finally {
    clearTimeout(watchdogTimer);
    await Speech.stop();
  }
}

export function createSpeechService(): SpeechService {
  const audioFocus = createAudioFocus();
  // One utterance must release the focus before the next acquires it.
  const mutex = new Mutex();
  let latestController: AbortController | null = null;

  return {
    speak(segments, volume) {
      latestController?.abort();
      const controller = new AbortController();
      latestController = controller;
      return mutex.runExclusive(async () => {
        if (controller.signal.aborted) return;
        try {
          await audioFocus.acquire(() => controller.abort());
          await speakSegments(segments, volume, controller.signal);
        } finally {
          await audioFocus.release();
        }
      });
    },

    stop() {
      latestController?.abort();
      return mutex.waitForUnlock();
    },
  };
}
