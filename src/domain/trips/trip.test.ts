import fc from 'fast-check';
import { z } from 'zod';

import { createTripId } from './trip';

const OPTIONS = { seed: 51 };
const timeArbitrary = fc.integer({ min: 0, max: Date.parse('2200-01-01') });
const uuidArbitrary = fc.uuid({ version: 4 });

describe('createTripId', () => {
  it('returns a version 7 UUID', () => {
    fc.assert(
      fc.property(
        timeArbitrary,
        uuidArbitrary,
        (startedAt, uuid) => z.uuidv7().safeParse(createTripId(startedAt, uuid)).success,
      ),
      OPTIONS,
    );
  });

  it('sorts by startedAt', () => {
    fc.assert(
      fc.property(
        timeArbitrary,
        fc.integer({ min: 1 }),
        uuidArbitrary,
        uuidArbitrary,
        (startedAt, delayMs, firstUuid, secondUuid) =>
          createTripId(startedAt, firstUuid) < createTripId(startedAt + delayMs, secondUuid),
      ),
      OPTIONS,
    );
  });

  it('differs for two trips with the same startedAt', () => {
    expect(createTripId(1, '00000000-0000-4000-8000-000000000001')).not.toBe(
      createTripId(1, '00000000-0000-4000-8000-000000000002'),
    );
  });
});
