import { screen } from '@testing-library/react-native';
import { ScreenStack } from 'react-native-screens';

import { renderApp } from '../../../dev/testing/renderApp';
import { darkColors } from '../../theme/colors';

it("paints the theme's background behind a screen transition", async () => {
  await renderApp({ settings: { theme: 'dark' } });
  expect(screen.UNSAFE_getByType(ScreenStack).props.nativeContainerStyle).toEqual({
    backgroundColor: darkColors.background,
  });
});
