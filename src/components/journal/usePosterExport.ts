import type { TripRecord } from '../../domain/trips/tripRecord';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { showErrorToast, showSuccessToast } from '../ui';
import { usePosterCapture } from './usePosterCapture';

/** Saves the poster to Photos. The caller renders `offscreenPoster`. */
export function usePosterExport(record: TripRecord) {
  const { photoLibrary, device } = useServices();
  const { poster } = useStrings().journal;
  const { capturePoster, offscreenPoster } = usePosterCapture(record);

  const { run, isRunning } = useAsyncAction(async (title: string) => {
    const result = await photoLibrary.savePhoto(await capturePoster(title));
    if (result === 'denied') {
      showErrorToast(poster.exportDenied);
      return;
    }
    device.playHaptic('success');
    showSuccessToast(poster.exported);
  }, poster.exportFailed);

  return { exportPoster: run, isExporting: isRunning, offscreenPoster };
}
