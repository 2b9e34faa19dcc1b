import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { HOUR_MS } from '../../domain/time/koreanTime';
import { createSpeechService } from './speech';
import { audioSystem } from './testDoubles/expoAudio';

jest.mock('expo-audio', () => jest.requireActual('./testDoubles/expoAudio').expoAudio);
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(() => Promise.resolve()) }));

const NAME = { text: '북평장', language: 'ko' } as const;
const DESCRIPTION = { text: 'On your right in 5 minutes.', language: 'en' } as const;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listSpokenTexts = () => jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
const getLastOptions = () => jest.mocked(Speech.speak).mock.lastCall[1];

async function startSpeaking(segments = [NAME], speech = createSpeechService()) {
  const outcome = speech.speak(segments, 0.6).then(
    () => 'resolved',
    (error) => error.message,
  );
  await flushPromises();
  return { speech, outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  audioSystem.reset();
});

afterEach(() => jest.clearAllTimers());

describe('acceptance check 7: an announcement plays over other audio, which then resumes', () => {
  it.each([
    ['is done', () => getLastOptions().onDone(), 'resolved'],
    ['is stopped', () => getLastOptions().onStopped(), 'resolved'],
    ['fails', () => getLastOptions().onError(new Error()), 'Speech failed for language "ko"'],
    ['times out', () => jest.advanceTimersByTime(12_000), 'Speech did not finish within 12000 ms'],
  ])('when the utterance %s', async (_ending, endUtterance, expectedOutcome) => {
    const { outcome } = await startSpeaking();
    expect(listSpokenTexts()).toEqual([NAME.text]);
    expect(audioSystem.isOtherAudioDucked()).toBe(true);

    endUtterance();

    expect(await outcome).toBe(expectedOutcome);
    expect(audioSystem.isOtherAudioDucked()).toBe(false);
    expect(audioSystem.players.size).toBe(0);
  });
});

describe('speak', () => {
  it('plays in the background and with the silent switch on', async () => {
    await startSpeaking();
    expect(audioSystem.mode).toMatchObject({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  it('passes the volume and the bare language code', async () => {
    await startSpeaking();
    expect(getLastOptions()).toMatchObject({ language: 'ko', volume: 0.6 });
  });

  it('speaks a segment only after the previous one is done', async () => {
    await startSpeaking([NAME, DESCRIPTION]);
    expect(listSpokenTexts()).toEqual([NAME.text]);

    getLastOptions().onDone();
    await flushPromises();

    expect(listSpokenTexts()).toEqual([NAME.text, DESCRIPTION.text]);
  });

  it('keeps other audio ducked between segments', async () => {
    await startSpeaking([NAME, DESCRIPTION]);
    getLastOptions().onDone();
    await flushPromises();
    expect(audioSystem.isOtherAudioDucked()).toBe(true);
  });

  it('stops the engine at the watchdog timeout', async () => {
    await startSpeaking();
    await jest.advanceTimersByTimeAsync(12_000);
    expect(Speech.stop).toHaveBeenCalled();
  });

  it('replaces the current utterance and holds the focus for the new one', async () => {
    const { speech, outcome } = await startSpeaking([NAME, NAME]);

    await startSpeaking([DESCRIPTION], speech);
    await jest.advanceTimersByTimeAsync(11_000);

    expect(await outcome).toBe('resolved');
    expect(listSpokenTexts()).toEqual([NAME.text, DESCRIPTION.text]);
    expect(audioSystem.isOtherAudioDucked()).toBe(true);
  });

  it('speaks again after a failure', async () => {
    const { speech } = await startSpeaking();
    getLastOptions().onError(new Error());

    await startSpeaking([DESCRIPTION], speech);

    expect(listSpokenTexts()).toEqual([NAME.text, DESCRIPTION.text]);
  });

  it('leaves no timer two hours after an utterance', async () => {
    await startSpeaking();
    getLastOptions().onDone();
    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('sets the audio mode once, since that resets the speakerphone on Android', async () => {
    const { speech } = await startSpeaking();
    await startSpeaking([NAME], speech);
    expect(audioSystem.modeChangeCount).toBe(1);
  });
});

describe('stop', () => {
  it('releases the focus without an event from the engine', async () => {
    const { speech } = await startSpeaking();
    await speech.stop();
    expect(Speech.stop).toHaveBeenCalled();
    expect(audioSystem.isOtherAudioDucked()).toBe(false);
  });

  it('cancels an utterance that has not started', async () => {
    const speech = createSpeechService();
    await Promise.all([speech.speak([NAME], 1), speech.stop()]);
    expect(listSpokenTexts()).toEqual([]);
  });
});

describe('during a phone call', () => {
  // expo-audio does not report a refused focus request on Android.
  if (Platform.OS === 'ios') {
    it('says nothing', async () => {
      audioSystem.startCall();
      const { outcome } = await startSpeaking();
      expect(await outcome).toBe('Session activation failed');
      expect(listSpokenTexts()).toEqual([]);
    });
  }

  it('stops the utterance that the call interrupts', async () => {
    const { outcome } = await startSpeaking([NAME, DESCRIPTION]);

    audioSystem.startCall();

    expect(await outcome).toBe('resolved');
    expect(Speech.stop).toHaveBeenCalled();
    expect(listSpokenTexts()).toEqual([NAME.text]);
  });

  it('releases the focus that the system hands back after the call', async () => {
    await startSpeaking();
    audioSystem.startCall();
    await jest.advanceTimersByTimeAsync(300_000);

    audioSystem.endCall();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(audioSystem.isOtherAudioDucked()).toBe(false);
  });
});
