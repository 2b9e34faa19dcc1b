import type { Line } from '../../src/domain/geo/types';
import type { SourceSegment } from './draftEdge';

const POLYLINE_SHAPE_TYPE = 3;
const SHP_HEADER_BYTES = 100;
const ROUTE_FIELD_EUC_KR = Buffer.from('b3ebbcb1b9f8c8a3', 'hex');
const ROUTE_FIELD_BYTES = 2;

/** Encodes the parts of a shapefile as the data portal serves it, keyed by file extension. */
export function encodeShapefile(segments: readonly SourceSegment[]) {
  return { shp: encodeShp(segments), dbf: encodeDbf(segments), cpg: Buffer.from('EUC-KR') };
}

/** A shapefile counts lengths in 16-bit words. The bounding boxes stay zero. */
function encodeShp(segments: readonly SourceSegment[]): Buffer {
  const records = segments.map(({ coordinates }, index) => encodeShpRecord(coordinates, index + 1));
  const file = Buffer.concat([Buffer.alloc(SHP_HEADER_BYTES), ...records]);
  file.writeInt32BE(9994, 0); // File code
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28); // Version
  file.writeInt32LE(POLYLINE_SHAPE_TYPE, 32);
  return file;
}

function encodeShpRecord(line: Line, recordNumber: number): Buffer {
  const pointsOffset = 56;
  const record = Buffer.alloc(pointsOffset + 16 * line.length);
  record.writeInt32BE(recordNumber, 0);
  record.writeInt32BE((record.length - 8) / 2, 4);
  record.writeInt32LE(POLYLINE_SHAPE_TYPE, 8);
  record.writeInt32LE(1, 44); // Part count
  record.writeInt32LE(line.length, 48);
  line.flat().forEach((degrees, index) => record.writeDoubleLE(degrees, pointsOffset + 8 * index));
  return record;
}

function encodeDbf(segments: readonly SourceSegment[]): Buffer {
  const header = Buffer.alloc(65);
  header.writeUInt8(3, 0); // dBASE III
  header.writeUInt32LE(segments.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + ROUTE_FIELD_BYTES, 10);
  ROUTE_FIELD_EUC_KR.copy(header, 32);
  header.write('C', 43); // Character field
  header.writeUInt8(ROUTE_FIELD_BYTES, 48);
  header.write('\r', 64);
  const rows = segments.map(({ routeId }) => ` ${routeId.padStart(ROUTE_FIELD_BYTES, '0')}`);
  return Buffer.concat([header, Buffer.from(rows.join(''))]);
}
