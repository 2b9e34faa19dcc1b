import { z } from 'zod';

import { getGridCenter } from '../../domain/geo/grid';
import { getKoreanMidnight, HOUR_MS, MINUTE_MS } from '../../domain/time/koreanTime';
import type { SunSource } from '../interfaces/dataSources';
import type { Gateway } from './gateway';
import { parseRows } from './parseReply';
import { PublicDataError } from './publicDataError';

/** Reads Korean time as `HHMM` or `HHMMSS` into milliseconds since midnight. */
const timeOfDaySchema = z
  .string()
  .trim()
  .regex(/^([01]\d|2[0-3])[0-5]\d(\d\d)?$/)
  .transform((text) => Number(text.slice(0, 2)) * HOUR_MS + Number(text.slice(2, 4)) * MINUTE_MS);

const sunRowSchema = z.object({ sunrise: timeOfDaySchema, sunset: timeOfDaySchema });

export function createSunSource(gateway: Gateway): SunSource {
  return {
    async fetchSunTimes(date, gridKey) {
      const { lat, lng } = getGridCenter(gridKey);
      const { rows } = await gateway.request('sunTimes', {
        locdate: date.replaceAll('-', ''),
        latitude: lat.toFixed(2),
        longitude: lng.toFixed(2),
        // Decimal degrees, not degrees and minutes.
        dnYn: 'Y',
      });
      const [row] = parseRows(rows, sunRowSchema);
      if (!row) {
        throw new PublicDataError('providerFault', `No sunrise and sunset for date ${date}`);
      }
      const midnight = getKoreanMidnight(date);
      return { date, gridKey, sunrise: midnight + row.sunrise, sunset: midnight + row.sunset };
    },
  };
}
