import { expect, test } from './support';

test('the phone frame keeps the portrait layout in a landscape window', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await preview.openFirstLaunch();

  const button = page.getByRole('button', { name: 'Continue' });

  await expect.poll(async () => (await button.boundingBox()).width).toBeGreaterThan(300);
});

test('a mouse drag on a road expands the sheet and opens no road', async ({ page, preview }) => {
  await preview.open();
  const road = page.getByRole('button', { name: /Incheon – Donghae/ });

  await road.hover();
  await page.mouse.down();
  await page.mouse.move(195, 300, { steps: 15 });
  await page.mouse.up();

  await expect.poll(async () => (await road.boundingBox())?.y).toBeLessThan(300);
  await expect(page).toHaveURL('/');
});

test('the car resumes its trip after a reload', async ({ preview }) => {
  await preview.open();
  await preview.run((dev) => dev.startTrip());
  const card = await preview.run((dev) => dev.driveUntilCard());

  await preview.load('/');
  await preview.run((dev) => dev.driveMinutes(1));

  const resumedCard = await preview.run((dev) => dev.getCard());
  expect(card.distanceM - resumedCard.distanceM).toBeCloseTo(1000, -2);
});

test('the lock screen shows a card as a notification', async ({ page, preview }) => {
  await preview.open();
  await preview.run((dev) => dev.startTrip());

  await page.getByRole('button', { name: 'Open the simulator' }).click();
  await page.getByRole('button', { name: 'Background' }).click();
  await preview.run((dev) => dev.driveUntilCard());

  await expect(page.getByTestId('lock-screen')).toContainText('Bukpyeong Market');
});

test('a saved poster is still on its record after a reload', async ({ page, preview }) => {
  await preview.open();
  await preview.run((dev) => dev.startTrip());
  await preview.run((dev) => dev.driveMinutes(2));
  const tripId = await preview.run((dev) => dev.endTrip());
  await preview.navigate(`/records/${tripId}/edit`);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.waitForURL(`/records/${tripId}`);

  await preview.load('/records');

  await expect(page.locator('img[src^="data:image/jpeg"]').first()).toBeVisible();
});
