import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlaceName } from '../../domain/places/placeName';
import { CANVAS_SIZE, DATE_BOX, TITLE_BOX } from '../../domain/poster/canvas';
import { layOutPoster } from '../../domain/poster/layout';
import { layOutTitle } from '../../domain/poster/text';
import { MINUTE_MS } from '../../domain/time/koreanTime';
import type { TrackPoint } from '../../domain/trips/trackPoint';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { formatKm } from '../../i18n/formatNumbers';
import { PosterBox, PosterScaleContext, PosterText } from './PosterCanvas';
import { posterColors } from './posterColors';
import { PosterFooter } from './PosterFooter';
import { PosterMap } from './PosterMap';

/** Width divided by height. */
export const POSTER_ASPECT_RATIO = CANVAS_SIZE.width / CANVAS_SIZE.height;

interface PosterProps {
  record: TripRecord;
  track: readonly TrackPoint[];
  title: string;
  width: number;
}

/** A trip as one picture. It looks the same at any `width`, in either theme and at any font scale. */
export const Poster = memo(function Poster({ record, track, title, width }: PosterProps) {
  const strings = useStrings();
  const language = useLanguage();
  const { trip, visits, distanceKm, routeIds } = record;
  const layout = useMemo(
    () =>
      layOutPoster(
        track,
        visits.map(({ place }) => ({ ...place, name: getPlaceName(place.name, language) })),
      ),
    [track, visits, language],
  );
  const date = strings.format.longDate(trip.startedAt);
  const { width: titleWidth, ...titleLayout } = layOutTitle(title);

  return (
    <View
      accessible
      role="img"
      aria-label={strings.poster.label(title, date, formatKm(distanceKm))}
      style={[styles.poster, { width, height: width / POSTER_ASPECT_RATIO }]}
    >
      <PosterScaleContext value={width / CANVAS_SIZE.width}>
        <PosterMap layout={layout} chosenRouteId={trip.routeId} />
        <PosterBox box={DATE_BOX}>
          <PosterText font="semibold" fontSize={15} letterSpacing={2.2} color="path">
            {date.toUpperCase()}
          </PosterText>
        </PosterBox>
        <PosterBox box={{ ...TITLE_BOX, width: titleWidth }}>
          <PosterText {...titleLayout} letterSpacing={-0.02 * titleLayout.fontSize}>
            {title}
          </PosterText>
        </PosterBox>
        <PosterFooter
          distanceKm={distanceKm}
          durationMin={Math.ceil(((trip.endedAt ?? trip.startedAt) - trip.startedAt) / MINUTE_MS)}
          stopCount={visits.length}
          routeIds={routeIds.length > 0 ? routeIds : [trip.routeId]}
          metresPerPixel={layout.viewport.metresPerPixel}
        />
      </PosterScaleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  poster: { backgroundColor: posterColors.sea, overflow: 'hidden' },
});
