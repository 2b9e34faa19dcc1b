import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

import type { SourceSegment } from './draftEdge';
import { parseSourceSegments } from './sourceSegments';

/** Reads the centre lines from a zipped shapefile or a GeoJSON file. */
export async function readRoadSource(sourcePath: string): Promise<SourceSegment[]> {
  try {
    return parseSourceSegments(await readLayers(sourcePath));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot read the road source "${sourcePath}": ${reason}`, { cause: error });
  }
}

async function readLayers(sourcePath: string): Promise<unknown[]> {
  const extension = extname(sourcePath).toLowerCase();
  switch (extension) {
    case '.zip':
      return readZipLayers(await readFile(sourcePath));
    case '.geojson':
    case '.json':
      return [parseJson(await readFile(sourcePath))];
    default:
      throw new Error(
        `expected a zipped shapefile (.zip) or GeoJSON (.geojson, .json), received extension "${extension}"`,
      );
  }
}

async function readZipLayers(bytes: Buffer): Promise<unknown[]> {
  // Only the ES module build of shpjs runs on Node, and a static import here compiles to require().
  const { default: parseShapefile } = await import('shpjs');
  try {
    return [await parseShapefile(bytes)].flat();
  } catch (error) {
    throw new Error(`the file is not a zip that holds a shapefile (${String(error)})`, {
      cause: error,
    });
  }
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new Error(`the file is not JSON in UTF-8 (${String(error)})`, { cause: error });
  }
}
