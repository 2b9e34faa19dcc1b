import catalogue from '../../../assets/licenses.json';

/** Written by `npm run licenses`. */
export const LICENSED_WORKS = catalogue.works;

export function getLicenseText(paragraphIndexes: readonly number[]): string {
  return paragraphIndexes.map((index) => catalogue.paragraphs[index]).join('\n\n');
}
