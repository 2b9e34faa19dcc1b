import { buildCatalogue } from './buildCatalogue';

const createWork = (name, text = 'Terms.', license = 'MIT') => ({ name, text, license });

it('sorts works by name, ignoring case', () => {
  const { works } = buildCatalogue(['zod', 'Pretendard', 'axios'].map((name) => createWork(name)));
  expect(works.map(({ name }) => name)).toEqual(['axios', 'Pretendard', 'zod']);
});

it('stores a paragraph once, however it is wrapped', () => {
  const catalogue = buildCatalogue([
    createWork('a', 'Copyright A\n\nPermission is\ngranted.'),
    createWork('b', 'Copyright B\r\n\r\nPermission\r\n  is granted.\r\n'),
  ]);

  expect(catalogue).toMatchObject({
    paragraphs: ['Copyright A', 'Permission is granted.', 'Copyright B'],
    works: [{ paragraphIndexes: [0, 1] }, { paragraphIndexes: [2, 1] }],
  });
});

it('treats a ruled line as a paragraph break', () => {
  const { paragraphs } = buildCatalogue([createWork('a', 'Title\n-----\nTerms.')]);
  expect(paragraphs).toEqual(['Title', 'Terms.']);
});

it('lists a package once, with each distinct licence of its versions', () => {
  const { works } = buildCatalogue([
    createWork('a'),
    createWork('a'),
    createWork('a', 'Other terms.', 'ISC'),
  ]);

  expect(works).toEqual([{ name: 'a', license: 'MIT, ISC', paragraphIndexes: [0, 1] }]);
});
