import { expect, test } from '../support';

test('home', async ({ page, preview, captureState }) => {
  await preview.open({ world: { hasGpsSignal: false } });
  await captureState('home-locating');

  await preview.run((dev) => dev.updateWorld({ hasGpsSignal: true }));
  await preview.run((dev) => dev.simulator.moveTo({ lat: 37.51, lng: 129.115 }));
  await expect(page.getByText(/Market day today/)).toBeVisible();
  await captureState('home-roads');
  await captureState('home-roads', { layout: 'landscape' });

  await preview.run((dev) => dev.updateWorld({ network: 'airplane' }));
  await captureState('home-no-tiles');
  await preview.run((dev) => dev.updateWorld({ network: 'online' }));

  await preview.run((dev) => dev.startTrip());
  await captureState('home-active-trip');

  await preview.run((dev) => dev.endTrip());
  await captureState('home-unsaved-trip');
});

test('home with the list expanded', async ({ page, preview, captureState }) => {
  await preview.open();
  await page.getByRole('button', { name: 'Expand or collapse the road list' }).click();
  const title = page.getByRole('heading', { name: 'Pick a road' });
  await expect.poll(async () => (await title.boundingBox()).y).toBeLessThan(200);
  await captureState('home-expanded');
});

test('home without a road nearby', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.run((dev) => dev.simulator.moveTo({ lat: 37.485, lng: 130.905 }));
  await expect(page.getByText(/No national road/)).toBeVisible();
  await captureState('home-no-road');
});

test('home permissions', async ({ preview, captureState }) => {
  const states = [
    ['home-notifications-off', { notifications: 'denied' }],
    ['home-foreground-only', { backgroundLocation: 'denied' }],
    ['home-approximate', { isLocationPrecise: false }],
    ['home-no-location', { foregroundLocation: 'denied' }],
    ['home-location-off', { isLocationServiceEnabled: false }],
  ] as const;
  await preview.open();
  for (const [name, permissions] of states) {
    await preview.run((dev, changes) => dev.setPermissions(changes), permissions);
    await captureState(name);
  }
});

test('direction select', async ({ preview, captureState }) => {
  await preview.open();
  await preview.navigate('/road/7');
  await captureState('direction-ready');
  await captureState('direction-ready', { layout: 'landscape' });

  await preview.run((dev) => dev.router.back());
  await preview.run((dev) => dev.startTrip());
  await preview.navigate('/road/42');
  await captureState('direction-other-trip');
});

test('direction select while starting', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.navigate('/road/38');
  await preview.run((dev) => {
    dev.fakes.keyValueStore.setItem = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeDisabled();
  await captureState('direction-starting');
});
