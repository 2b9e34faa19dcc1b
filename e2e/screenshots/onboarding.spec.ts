import { expect, test } from '../support';

const PERMISSION_STEPS = ['location', 'background', 'notifications'];

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('every step granted', async ({ page, preview, captureState }) => {
  test.slow();
  await preview.openFirstLaunch();
  await expect(page.getByText('Just a road.')).toBeVisible();
  await captureState('onboarding-introduction');
  await captureState('onboarding-introduction', { layout: 'landscape' });
  await pressButton(page, 'Continue');

  for (const step of PERMISSION_STEPS) {
    await captureState(`onboarding-${step}`);
    await captureState(`onboarding-${step}`, { layout: 'landscape' });
    await pressButton(page, 'Continue');
    await captureState(`onboarding-${step}-granted`);
    await pressButton(page, /Next|Pick a road/);
  }
  await page.waitForURL('/');
});

test('every step denied', async ({ page, preview, captureState }) => {
  await preview.openFirstLaunch();
  await preview.run((dev) => dev.updateWorld({ promptAnswer: 'denied' }));
  await pressButton(page, 'Continue');

  for (const step of PERMISSION_STEPS) {
    await pressButton(page, 'Continue');
    await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
    await captureState(`onboarding-${step}-denied`);
    // The background step is offered only with foreground location.
    await preview.run((dev) => dev.setPermissions({ foregroundLocation: 'granted' }));
    await pressButton(page, /Next|Pick a road/);
  }
  await page.waitForURL('/');
});
