import type { Reason } from '../../../domain/places/place';
import type { Card } from '../../../domain/radar/card';
import { place } from './place';

const formatMinutes = (count: number) => `${count} ${count === 1 ? 'minute' : 'minutes'}`;

export const voice = {
  reason: (reason: Reason) =>
    reason.kind === 'sunset'
      ? `sunset ${formatMinutes(reason.minutesToSunset)} after you arrive`
      : place.reason(reason),
  arrival: ({ side, etaMin }: Card) => `${place.sides[side]} in ${formatMinutes(etaMin)}`,
  channelName: 'Places ahead',
  backgroundTitle: 'Gilmok is watching the road ahead',
  backgroundBody: 'End the trip to stop using location.',
};
