import catalogue from '../../assets/licenses.json';
import { dependencies } from '../../package.json';

it('lists every production dependency, as `npm run licenses` writes it', () => {
  const listedNames = new Set(catalogue.works.map(({ name }) => name));
  const missingNames = Object.keys(dependencies).filter((name) => !listedNames.has(name));

  expect(missingNames).toEqual([]);
});
