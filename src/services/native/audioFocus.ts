import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';

import silence from '../../../assets/audio/silence.wav';
import { HOUR_MS, SECOND_MS } from '../../domain/time/koreanTime';

const RELEASE_REPEAT_INTERVAL_MS = 10 * SECOND_MS;
/** The longest call after which other audio still resumes by itself. */
const RELEASE_REPEAT_DURATION_MS = 2 * HOUR_MS;

interface AudioFocus {
  /**
   * Ducks other audio. Rejects when the system refuses, as iOS does during a call.
   * `onInterrupted` is called when a call or another app takes the focus.
   */
  acquire(onInterrupted: () => void): Promise<void>;
  /** Never rejects. */
  release(): Promise<void>;
}

async function deactivateAudio(): Promise<void> {
  // iOS rejects while its audio output is still draining, and deactivates the session regardless.
  await setIsAudioActiveAsync(false).catch(() => undefined);
}

function addInterruptionListener(player: AudioPlayer, onInterrupted: () => void): void {
  let hasStarted = false;
  player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing) hasStarted = true;
    else if (hasStarted) onInterrupted();
  });
}

/**
 * expo-speech never requests audio focus, and expo-audio holds it only while a player is playing.
 * A silent clip therefore plays for as long as other audio should be ducked.
 */
export function createAudioFocus(): AudioFocus {
  let isModeSet = false;
  let player: AudioPlayer | null = null;
  let releaseTimer: ReturnType<typeof setInterval> | undefined;

  /**
   * When a call ends, both platforms hand the focus back to expo-audio and JavaScript gets no
   * event. Repeating the release lets the other audio resume.
   */
  function startRepeatedRelease(): void {
    let remainingCount = RELEASE_REPEAT_DURATION_MS / RELEASE_REPEAT_INTERVAL_MS;
    clearInterval(releaseTimer);
    releaseTimer = setInterval(() => {
      void deactivateAudio();
      remainingCount -= 1;
      if (remainingCount === 0) clearInterval(releaseTimer);
    }, RELEASE_REPEAT_INTERVAL_MS);
  }

  return {
    async acquire(onInterrupted) {
      clearInterval(releaseTimer);
      // Once only: on Android this call also resets the speakerphone, which can disturb a call.
      if (!isModeSet) {
        await setAudioModeAsync({
          interruptionMode: 'duckOthers',
          playsInSilentMode: true,
          shouldPlayInBackground: true,
        });
        isModeSet = true;
      }
      await setIsAudioActiveAsync(true);

      // A player is not reused, since Android restarts an interrupted one when the call ends.
      // Without `keepAudioSessionActive`, iOS deactivates the session 100 ms after a pause, which
      // can fall inside the next utterance.
      player = createAudioPlayer(silence, { keepAudioSessionActive: true });
      addInterruptionListener(player, onInterrupted);
      player.loop = true;
      player.play();
    },

    async release() {
      player?.removeAllListeners('playbackStatusUpdate');
      player?.pause();
      player?.remove();
      player?.release();
      player = null;
      startRepeatedRelease();
      await deactivateAudio();
    },
  };
}
