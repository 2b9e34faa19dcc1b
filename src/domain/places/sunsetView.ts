import type { Coordinate } from '../geo/types';
import { CONTENT_TYPES, type Listing } from './listing';

const SUNSET_WORD_PATTERN = /일몰|낙조|노을|해넘이|석양/;

const OBSERVATORY_CLASS = 'VE010200';
/** Lighthouses, coastal scenery and beaches. */
const COASTAL_CLASSES = ['VE010800', 'NA020800', 'NA020900'];

/** South of Mokpo the coast turns east, and only Jindo and western Haenam face the sunset. */
function isOnWestCoast({ lat, lng }: Coordinate): boolean {
  return lng < (lat >= 34.75 ? 127.05 : 126.55);
}

/** A museum or a festival that is named after the sunset is no viewpoint. */
export function isSunsetViewpoint({ contentTypeId, title }: Listing): boolean {
  return contentTypeId === CONTENT_TYPES.attraction && SUNSET_WORD_PATTERN.test(title);
}

export function hasSunsetView(listing: Listing): boolean {
  return (
    listing.classCode === OBSERVATORY_CLASS ||
    (COASTAL_CLASSES.includes(listing.classCode) && isOnWestCoast(listing))
  );
}
