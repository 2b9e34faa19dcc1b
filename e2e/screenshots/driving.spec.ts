import { createPlace } from '../../dev/fixtures/createPlace';
import { expect, test } from '../support';

test('driving cards', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.run((dev) => dev.startTrip());
  await preview.navigate('/drive');
  await preview.run((dev) => dev.driveUntilCard('bukpyeong-market'));
  await preview.run((dev) => dev.driveMinutes(1));
  await captureState('driving-market');
  await captureState('driving-market', { layout: 'landscape' });

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: "I'm going" }).click();
  await captureState('driving-saved-going');

  for (const placeId of ['chuam-rock', 'samcheok-festival', 'maengbang-beach']) {
    await preview.run((dev, id) => dev.driveUntilCard(id), placeId);
    await captureState(`driving-${placeId}`);
  }

  await page.getByRole('button', { name: 'End trip' }).click();
  await captureState('driving-end-confirmation');
});

test('driving with a long name and no photo', async ({ preview, captureState }) => {
  const name = '동해 북평산업단지 해오름 어울림 문화예술 체험마을';
  await preview.open({
    places: [createPlace({ name, lat: 37.47, lng: 129.125, photoUrl: 'data:,' })],
  });
  await preview.run((dev) => dev.startTrip());
  await preview.navigate('/drive');
  await preview.run((dev) => dev.driveUntilCard());
  await captureState('driving-long-name');
  await captureState('driving-long-name', { layout: 'landscape' });
});

test('driving without a card', async ({ page, preview, captureState }) => {
  await preview.open({ places: [], world: { hasGpsSignal: false } });
  await preview.run((dev) => dev.startTrip());
  await preview.navigate('/drive');
  await captureState('driving-waiting');

  await preview.run((dev) => dev.updateWorld({ hasGpsSignal: true }));
  await preview.run((dev) => dev.driveMinutes(0.5));
  await captureState('driving-no-card');
  await captureState('driving-no-card', { layout: 'landscape' });

  await preview.run((dev) => dev.updateWorld({ network: 'airplane' }));
  await expect(page.getByText('Offline — cached finds')).toBeVisible();
  await captureState('driving-offline');

  await preview.run((dev) => dev.driveMinutes(45));
  await expect(page.getByText('No data for this area')).toBeVisible();
  await captureState('driving-no-data-after-sunset');

  await preview.run((dev) => dev.updateWorld({ network: 'online' }));
  await preview.run((dev) => dev.setPermissions({ backgroundLocation: 'denied' }));
  await preview.run((dev) => dev.simulator.leaveRoad());
  await preview.run((dev) => dev.driveMinutes(2));
  await captureState('driving-off-road-foreground-only');

  await preview.run((dev) => dev.setPermissions({ foregroundLocation: 'denied' }));
  await captureState('driving-blocked');
});
