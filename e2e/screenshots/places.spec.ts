import { createPlace } from '../../dev/fixtures/createPlace';
import { expect, test } from '../support';

test('place detail', async ({ page, preview, captureState }) => {
  await preview.open();
  await expect(page.getByText(/Market day today/)).toBeVisible();
  await preview.navigate('/place/bukpyeong-market');
  await captureState('place-related-open');

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Open in navigation' }).click();
  await captureState('place-navigation-chooser');
});

test('place detail without a photo or certain hours', async ({ preview, captureState }) => {
  const nearby = { lat: 37.51, lng: 129.11, photoUrl: 'data:,', district: '동해시' };
  await preview.open({
    places: [
      createPlace({
        ...nearby,
        placeId: 'unknown',
        name: '중앙시장',
        source: 'market',
        openInfo: '점포별 상이',
      }),
      createPlace({
        ...nearby,
        placeId: 'closed',
        name: '바다 미술관',
        openInfo: '3월~10월 10:00~17:00<br>11월~2월 10:00~16:00',
        closedInfo: '매주 월요일, 설·추석 당일',
      }),
    ],
  });
  for (const placeId of ['unknown', 'closed', 'missing']) {
    await preview.navigate(`/place/${placeId}`);
    await captureState(`place-${placeId}`);
  }
});

test('saved places', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.navigate('/saved');
  await captureState('saved-empty');

  for (const placeId of [
    'mukho-lighthouse',
    'samcheok-festival',
    'chuam-rock',
    'bukpyeong-market',
  ]) {
    await preview.run((dev, id) => dev.savePlace(id), placeId);
  }
  await captureState('saved-list');

  await page.mouse.move(320, 170);
  await page.mouse.down();
  await page.mouse.move(160, 170, { steps: 12 });
  await page.mouse.up();
  await captureState('saved-swipe');

  await page.getByRole('button', { name: 'Remove' }).first().click();
  await expect(page.getByText('Undo')).toBeVisible();
  await captureState('saved-undo');
});
