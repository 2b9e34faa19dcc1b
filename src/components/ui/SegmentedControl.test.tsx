import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

it.each([
  [1, 'row'],
  [2, 'column'],
])('at fontScale %d, lays the segments out in a %s', (fontScale, flexDirection) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

  render(<SegmentedControl label="Theme" options={OPTIONS} value="dark" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Theme')).toHaveStyle({ flexDirection });
});
