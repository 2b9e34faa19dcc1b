import { z } from 'zod';

import { placeSchema } from '../../src/domain/places/place';

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const fixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  at: timeSchema,
  speedMps: z.number().nullable().default(null),
  accuracyM: z.number().nullable().default(null),
});

const driveSchema = z.object({
  id: z.string(),
  sunsetAt: timeSchema,
  places: z.array(placeSchema),
  batches: z.array(z.object({ receivedAt: timeSchema, fixes: z.array(fixSchema) })),
});

export type Drive = z.infer<typeof driveSchema>;

/** Parses one drive from each line that is not blank. An error names the line and the field. */
export function parseDrives(text: string): Drive[] {
  return text.split('\n').flatMap((line, index) => {
    // trim() also removes a byte order mark and a carriage return.
    const json = line.trim();
    return json === '' ? [] : [parseDrive(json, index + 1)];
  });
}

function parseDrive(json: string, lineNumber: number): Drive {
  try {
    return driveSchema.parse(JSON.parse(json));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Line ${lineNumber} is not a valid drive: ${detail}`, { cause: error });
  }
}
