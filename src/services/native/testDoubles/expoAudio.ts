import type { AudioMode } from 'expo-audio';
import { Platform } from 'react-native';

type StatusListener = (status: { playing: boolean }) => void;

/** The phone's audio system, with another app playing music. */
export const audioSystem = {
  mode: {} as Partial<AudioMode>,
  modeChangeCount: 0,
  isEnabled: true,
  hasFocus: false,
  isInCall: false,
  players: new Set<PlayerDouble>(),

  isOtherAudioDucked: (): boolean =>
    audioSystem.hasFocus && audioSystem.mode.interruptionMode === 'duckOthers',

  startCall() {
    audioSystem.isInCall = true;
    audioSystem.hasFocus = false;
    for (const player of audioSystem.players) player.pause();
  },

  /** Both native modules take the focus back without telling JavaScript. */
  endCall() {
    audioSystem.isInCall = false;
    audioSystem.hasFocus = true;
  },

  reset() {
    audioSystem.players.clear();
    Object.assign(audioSystem, {
      mode: {},
      modeChangeCount: 0,
      isEnabled: true,
      hasFocus: false,
      isInCall: false,
    });
  },
};

class PlayerDouble {
  loop = false;
  private listeners: StatusListener[] = [];

  play() {
    if (Platform.OS === 'android' && !audioSystem.isEnabled) return;
    audioSystem.hasFocus = !audioSystem.isInCall;
    for (const listener of this.listeners) listener({ playing: true });
  }

  pause() {
    for (const listener of this.listeners) listener({ playing: false });
  }

  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.push(listener);
    // A player reports that it has loaded before it reports that it plays.
    listener({ playing: false });
  }

  removeAllListeners() {
    this.listeners = [];
  }

  remove() {
    audioSystem.players.delete(this);
  }

  release = jest.fn();
}

/** @public Loaded by `jest.mock` factories. */
export const expoAudio = {
  createAudioPlayer() {
    const player = new PlayerDouble();
    audioSystem.players.add(player);
    return player;
  },

  setAudioModeAsync(mode: Partial<AudioMode>) {
    audioSystem.mode = mode;
    audioSystem.modeChangeCount += 1;
    return Promise.resolve();
  },

  setIsAudioActiveAsync(isActive: boolean) {
    if (isActive && audioSystem.isInCall && Platform.OS === 'ios') {
      return Promise.reject(new Error('Session activation failed'));
    }
    audioSystem.isEnabled = isActive;
    if (!isActive) audioSystem.hasFocus = false;
    return Promise.resolve();
  },
};
