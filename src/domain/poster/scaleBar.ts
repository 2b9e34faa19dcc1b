interface ScaleBar {
  distanceM: number;
  length: number;
}

const MAX_LENGTH = 96;

/** Returns the longest bar that stands for 1, 2 or 5 times a power of ten metres. */
export function getScaleBar(metresPerPixel: number): ScaleBar {
  const maxDistanceM = MAX_LENGTH * metresPerPixel;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = powerOfTen * ([5, 2].find((step) => step * powerOfTen <= maxDistanceM) ?? 1);
  return { distanceM, length: distanceM / metresPerPixel };
}
