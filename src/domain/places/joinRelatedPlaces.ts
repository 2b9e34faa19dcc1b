import type { Listing } from './listing';
import { listAliases, normalizeName } from './matchNames';

/** A row of the related-attractions service. Its ids do not join to the tourism lists. */
export interface RelatedRow {
  name: string;
  relatedName: string;
  relatedDistrictCode: string;
  rank: number;
}

/** The related content ids of each content id, highest rank first. */
export type RelatedIdsByContentId = Record<string, string[]>;

const MAX_RELATED_COUNT = 6;

/** Returns a lookup by district and name. An exact name wins over another listing's alias. */
function indexByName(listings: readonly Listing[]) {
  const idsByName = new Map<string, string>();
  for (const { contentId, districtCode, district = '', title } of listings) {
    // Many titles start with the town, as "강릉 경포대" does.
    const townPrefix = `${district.slice(0, -1)} `;
    const shortTitle = title.startsWith(townPrefix) ? title.slice(townPrefix.length) : title;
    for (const alias of [...listAliases(title), ...listAliases(shortTitle)]) {
      idsByName.set(`${districtCode}:${alias}`, contentId);
    }
  }
  for (const { contentId, districtCode, title } of listings) {
    idsByName.set(`${districtCode}:${normalizeName(title)}`, contentId);
  }
  return (districtCode: string, name: string) =>
    idsByName.get(`${districtCode}:${normalizeName(name)}`) ??
    // Names can end in "/branch" or a note in brackets.
    idsByName.get(`${districtCode}:${normalizeName(name.replace(/[/(].*/, ''))}`);
}

/** Joins the rows of one district to `listings` by name. */
export function joinRelatedPlaces(
  rows: readonly RelatedRow[],
  districtCode: string,
  listings: readonly Listing[],
): RelatedIdsByContentId {
  const findContentId = indexByName(listings);
  const relatedIdsByContentId: RelatedIdsByContentId = {};
  for (const row of [...rows].sort((first, second) => first.rank - second.rank)) {
    const contentId = findContentId(districtCode, row.name);
    const relatedId = contentId && findContentId(row.relatedDistrictCode, row.relatedName);
    if (!contentId || !relatedId || relatedId === contentId) continue;
    const relatedIds = (relatedIdsByContentId[contentId] ??= []);
    if (relatedIds.length < MAX_RELATED_COUNT && !relatedIds.includes(relatedId)) {
      relatedIds.push(relatedId);
    }
  }
  return relatedIdsByContentId;
}
