import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SECOND_MS } from '../../domain/time/koreanTime';
import type { TrackPoint } from '../../domain/trips/trackPoint';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { waitForOutcome } from '../../store/asyncHelpers';
import { loadTrack } from '../../store/records/recordThunks';
import { Poster, POSTER_ASPECT_RATIO } from '../poster/Poster';

const WIDTH_PX = 2160;
const SIZE_PX = { width: WIDTH_PX, height: Math.round(WIDTH_PX / POSTER_ASPECT_RATIO) };
const CAPTURE_TIMEOUT_MS = 20 * SECOND_MS;

interface CaptureRequest {
  record: TripRecord;
  track: TrackPoint[];
  title: string;
  onLayout: (view: View) => void;
}

/** Laid out at the PNG's own size, since a capture only scales the pixels that the view has. */
function OffscreenPoster({ onLayout, ...posterProps }: CaptureRequest) {
  const viewRef = useRef<View>(null);
  const width = WIDTH_PX / PixelRatio.get();
  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      testID="offscreen-poster"
      onLayout={() => viewRef.current && onLayout(viewRef.current)}
      style={[styles.offscreen, { width }]}
    >
      <Poster {...posterProps} width={width} />
    </View>
  );
}

/** The caller renders `offscreenPoster`, which is null except during a capture. */
export function usePosterCapture(record: TripRecord) {
  const dispatch = useAppDispatch();
  const { posterCapture } = useServices();
  const [request, setRequest] = useState<CaptureRequest | null>(null);

  async function renderAndCapture(title: string): Promise<string> {
    const track = await dispatch(loadTrack(record));
    const view = await new Promise<View>((onLayout) =>
      setRequest({ record, track, title, onLayout }),
    );
    // The layout event can arrive before the native views are mounted.
    await new Promise(requestAnimationFrame);
    return posterCapture.capture(view, SIZE_PX);
  }

  /** Resolves to the URI of a temporary PNG. */
  async function capturePoster(title: string): Promise<string> {
    const capture = renderAndCapture(title);
    const outcome = await waitForOutcome(capture, CAPTURE_TIMEOUT_MS);
    setRequest(null);
    if (outcome === 'timedOut') throw new Error(`Capture exceeded ${CAPTURE_TIMEOUT_MS} ms`);
    return capture;
  }

  return { capturePoster, offscreenPoster: request && <OffscreenPoster {...request} /> };
}

const styles = StyleSheet.create({
  // A poster is never more dp wide than WIDTH_PX, so this is clear of the screen at any density.
  offscreen: { position: 'absolute', top: 0, left: -2 * WIDTH_PX },
});
