import { expect, test } from '../support';

const getButton = (page, name) => page.getByRole('button', { name });

const scrollToCenter = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('settings', async ({ page, preview, captureState }) => {
  await preview.open({
    permissions: { backgroundLocation: 'denied', photoLibrary: 'undetermined' },
  });
  await preview.navigate('/settings');
  await captureState('settings');

  await scrollToCenter(getButton(page, 'Clear all data'));
  await captureState('settings-permissions');

  await getButton(page, 'Clear all data').click();
  await expect(page.getByText('Clear all data?')).toBeVisible();
  await captureState('settings-clear');

  await getButton(page, 'Clear everything').click();
  await page.waitForURL('/onboarding');
});

test('refresh', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.navigate('/settings');
  const expectedTexts = {
    online: /up to date/,
    failing: /Couldn't refresh/,
    hanging: /Refreshing/,
  };

  for (const [network, expectedText] of Object.entries(expectedTexts)) {
    await preview.run((dev, mode) => dev.updateWorld({ network: mode }), network);
    await getButton(page, 'Refresh now').click();
    await scrollToCenter(page.getByText(expectedText));
    await captureState(`settings-refresh-${network}`);
  }
});

test('about pages', async ({ page, preview, captureState }) => {
  await preview.open();
  for (const name of ['about', 'sources', 'privacy', 'licenses']) {
    await preview.navigate(`/settings/${name}`);
    await captureState(`settings-${name}`);
  }

  await getButton(page, '@babel/core').click();
  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible();
  await captureState('settings-license');
});
