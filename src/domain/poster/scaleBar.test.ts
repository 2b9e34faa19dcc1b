import { getScaleBar } from './scaleBar';

it.each([
  [4, { distanceM: 200, length: 50 }],
  [125, { distanceM: 10_000, length: 80 }],
  [1000, { distanceM: 50_000, length: 50 }],
])('picks a round distance at %d metresPerPixel', (metresPerPixel, expectedScaleBar) => {
  expect(getScaleBar(metresPerPixel)).toEqual(expectedScaleBar);
});
