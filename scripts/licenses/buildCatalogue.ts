export interface LicensedWork {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

interface Catalogue {
  works: { name: string; license: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

/** Joins hard-wrapped lines, so that the text wraps to a phone's width, and drops ruled lines. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=*\s]{4,}$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/**
 * Lists each name once, in order, with every distinct text of its versions. A paragraph is stored
 * once, since most licences differ only in their copyright line.
 */
export function buildCatalogue(works: readonly LicensedWork[]): Catalogue {
  const indexByParagraph = new Map<string, number>();
  function getParagraphIndex(paragraph: string): number {
    const index = indexByParagraph.get(paragraph) ?? indexByParagraph.size;
    indexByParagraph.set(paragraph, index);
    return index;
  }

  const names = [...new Set(works.map(({ name }) => name))];
  const catalogueWorks = names.sort(new Intl.Collator('en').compare).map((name) => {
    const versions = works.filter((work) => work.name === name);
    const licenses = new Set(versions.map(({ license }) => license));
    const texts = new Set(versions.map(({ text }) => text));
    return {
      name,
      license: [...licenses].join(', '),
      paragraphIndexes: [...texts].flatMap(splitParagraphs).map(getParagraphIndex),
    };
  });
  return { works: catalogueWorks, paragraphs: [...indexByParagraph.keys()] };
}
