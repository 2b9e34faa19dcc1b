import type { PosterCapture } from '../../src/services/interfaces/photos';

interface FakePosterCapture extends PosterCapture {
  captures: { uri: string; width: number; height: number }[];
  /** While true, `capture` rejects. */
  isFailing: boolean;
}

export function createFakePosterCapture(): FakePosterCapture {
  const posterCapture: FakePosterCapture = {
    captures: [],
    isFailing: false,
    capture(_view, sizePx) {
      if (posterCapture.isFailing) return Promise.reject(new Error('Injected capture failure'));
      const uri = `file:///cache/poster-${posterCapture.captures.length + 1}.png`;
      posterCapture.captures.push({ uri, ...sizePx });
      return Promise.resolve(uri);
    },
  };
  return posterCapture;
}
