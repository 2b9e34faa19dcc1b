import { darkColors } from '../../theme';

/** The poster is dark in both themes. */
export const posterColors = {
  sea: darkColors.background,
  land: '#1c2140',
  coast: darkColors.primaryForeground,
  road: '#434b85',
  outline: '#30365a',
  path: darkColors.sunset,
  pathCore: '#ffe3c8',
  text: '#f4f6fb',
  textSubtle: darkColors.foregroundSubtle,
};
