import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayedRouteIds, getDurationMin } from '../../domain/journal/tripSummary';
import { getPlaceName } from '../../domain/places/placeName';
import { CANVAS_SIZE, DATE_BOX, TITLE_BOX } from '../../domain/poster/canvas';
import { layOutPoster } from '../../domain/poster/layout';
import { layOutTitle } from '../../domain/poster/text';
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

/** A no-break space keeps the 7 of "… on Route 7" off a line of its own. */
const joinTrailingNumber = (title: string) => title.replace(/ (\d+)$/, '\u00a0$1');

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
  const { trip, visits, distanceKm } = record;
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
            {joinTrailingNumber(title)}
          </PosterText>
        </PosterBox>
        <PosterFooter
          distanceKm={distanceKm}
          durationMin={getDurationMin(record)}
          stopCount={visits.length}
          routeIds={getDisplayedRouteIds(record)}
          metresPerPixel={layout.viewport.metresPerPixel}
        />
      </PosterScaleContext>
    </View>
  );
});

const styles = StyleSheet.create({
  poster: { backgroundColor: posterColors.sea, overflow: 'hidden' },
});
