import type { SourceSegment } from '../../scripts/roads/draftEdge';
import type { Position } from '../../src/domain/geo/types';
import { getItem } from '../../src/domain/roads/getItem';
import { drawRoad } from './drawRoad';
import sampleRoutes from './sampleRoutes.json';
import sampleTowns from './sampleTowns.json';

const positionByTown = new Map(Object.entries(sampleTowns));

/**
 * Draws the 51 routes through their towns. As in the official data, a road that several routes
 * share is stored once, under the lowest number.
 */
export function createSampleSegments(): SourceSegment[] {
  const segmentByLink = new Map<string, SourceSegment>();
  for (const [routeId, townLists] of Object.entries(sampleRoutes)) {
    for (const towns of townLists.map((townList) => townList.split(' '))) {
      const positions = towns.map(getTownPosition);
      for (let index = 0; index < towns.length - 1; index++) {
        const linkKey = towns
          .slice(index, index + 2)
          .sort()
          .join();
        if (segmentByLink.has(linkKey)) continue;
        const from = getItem(positions, index);
        const to = getItem(positions, index + 1);
        const previous = positions[index - 1] ?? from;
        const next = positions[index + 2] ?? to;
        segmentByLink.set(linkKey, {
          routeId,
          coordinates: drawRoad({ previous, from, to, next }),
        });
      }
    }
  }
  return [...segmentByLink.values()];
}

function getTownPosition(town: string): Position {
  const position = positionByTown.get(town);
  if (!position) throw new RangeError(`town must be a key of sampleTowns.json, received "${town}"`);
  return [getItem(position, 0), getItem(position, 1)];
}
