import type { Reason } from '../../../domain/places/place';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const place = {
  categories: {
    market: 'Market',
    sunset: 'Sunset spot',
    festival: 'Festival',
    attraction: 'Attraction',
  },
  reason: (reason: Reason) => {
    switch (reason.kind) {
      case 'marketDay':
        return 'market day today';
      case 'sunset':
        return `sunset in ${reason.minutesToSunset} min`;
      case 'festivalEnding':
        return reason.endsToday ? 'ends today' : `ends ${WEEKDAYS[reason.endWeekday] ?? ''}`;
    }
  },
  sides: { left: 'On your left', right: 'On your right' },
  going: "I'm going",
  photoUnavailable: 'Photo unavailable',
};
