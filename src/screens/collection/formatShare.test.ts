import { formatShare } from './formatShare';

it.each([
  [0, '0%'],
  [0.002, '<1%'],
  [0.126, '13%'],
  [1, '100%'],
])('formats a share of %d as %s', (share, expectedText) => {
  expect(formatShare(share)).toBe(expectedText);
});
