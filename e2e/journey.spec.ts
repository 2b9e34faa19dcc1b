import { expect, test } from './support';

test('onboarding, a drive with a change of road and a visit, its record, and the collection', async ({
  page,
  preview,
}) => {
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();

  await test.step('onboarding', async () => {
    await preview.openFirstLaunch();
    await pressButton('Continue');
    for (const nextLabel of ['Next', 'Next', 'Pick a road']) {
      await expect(page.getByText(/^Choose “/)).toBeVisible();
      await pressButton('Continue');
      await pressButton(nextLabel);
    }
  });

  await test.step('set off on route 7, and get a card within 30 seconds', async () => {
    await pressButton(/Busan – Goseong/);
    await page.getByRole('radio', { name: /Toward Busan/ }).click();
    await pressButton('Start');
    await expect(page.getByText('market day today', { exact: true })).toBeVisible({
      timeout: 30_000,
    });
    await preview.run((dev) => dev.updateWorld({ timeMultiplier: 0 }));
  });

  await test.step('turn onto route 42, which passes the card and brings another', async () => {
    await preview.run((dev) => dev.simulator.toggleTurn());
    await preview.run((dev) => dev.driveUntilCard('mureung-valley'));
    await expect(page.getByText('market day today', { exact: true })).toBeHidden();
    await expect(page.getByText('Mureung Valley', { exact: true })).toBeVisible();
  });

  await test.step('visit the place and end the trip', async () => {
    await pressButton("I'm going");
    await preview.run((dev) => dev.driveMinutes(3));
    await pressButton('End trip');
    await pressButton('End and review');
  });

  await test.step('save the record', async () => {
    await page.getByRole('textbox', { name: 'Title' }).fill('Into the hills');
    await pressButton('Choose cover');
    await pressButton('Save');
    await expect(page.getByText('Record saved, and the poster is in Photos')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Into the hills' })).toBeVisible();
    await expect(page.getByRole('button', { name: /Mureung Valley/ })).toBeVisible();
  });

  await test.step('see both routes in the collection', async () => {
    await pressButton('Back');
    await pressButton('Collection');
    await expect(page.getByText(/^2\s*\/ 51$/)).toBeVisible();
  });
});
