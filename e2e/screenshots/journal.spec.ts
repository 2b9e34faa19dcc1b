import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support';
import type { PreviewPage } from '../support/preview';

const NOTES =
  'Left with no plan and the windows down. Market day at Bukpyeong, so we stopped for noodles, then reached Chuam just as the light went.';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name });
const scrollToTop = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

/** Drives for `minutes` after the last of `placeIds`, ends the trip and opens its editor. */
async function endTrip(preview: PreviewPage, minutes: number, placeIds: string[] = []) {
  const tripId = await preview.run(
    async (dev, trip) => {
      await dev.startTrip();
      for (const placeId of trip.placeIds) {
        await dev.driveUntilCard(placeId);
        await dev.goToCardPlace(placeId);
      }
      await dev.driveMinutes(trip.minutes);
      return dev.endTrip();
    },
    { minutes, placeIds },
  );
  await preview.navigate(`/records/${tripId}/edit`);
}

async function saveRecord(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'View poster')).toBeVisible({ timeout: 30_000 });
}

async function waitForToastToHide(page: Page) {
  await expect(page.getByRole('alert')).toBeHidden({ timeout: 10_000 });
}

test('editor', async ({ page, preview, captureState }) => {
  await preview.open();
  await endTrip(preview, 15, ['bukpyeong-market', 'chuam-rock']);
  await captureState('journal-editor');

  await getButton(page, 'Choose cover').click();
  await getField(page, 'Notes').fill(NOTES);
  await getField(page, 'Title').fill('바다 따라 🌊 '.repeat(8));
  await scrollToTop(page.getByText('64 / 60'));
  await captureState('journal-editor-too-long');

  await getField(page, 'Title').fill('East coast, no plan');
  await getField(page, 'Title').blur();
  await scrollToTop(getButton(page, 'Delete trip'));
  await captureState('journal-editor-end');
});

test('editor with the keyboard open, and its export', async ({ page, preview, captureState }) => {
  await preview.open();
  await endTrip(preview, 5, ['bukpyeong-market']);
  await getField(page, 'Notes').fill(NOTES);
  await scrollToTop(page.getByText('/ 2,000'));
  await captureState('journal-editor', { layout: 'keyboard' });
  await getField(page, 'Notes').blur();

  await getButton(page, 'Export poster').click();
  await expect(page.getByText('Poster saved to Photos')).toBeVisible({ timeout: 30_000 });
  await captureState('journal-editor-exported');

  await preview.run((dev) => {
    dev.fakes.photoLibrary.savePhoto = () => new Promise(() => undefined);
  });
  await waitForToastToHide(page);
  await getButton(page, 'Export poster').click();
  await expect(getButton(page, 'Export poster')).toBeDisabled();
  await captureState('journal-editor-exporting');
});

test('editor dialogs and failures', async ({ page, preview, captureState }) => {
  await preview.open({ permissions: { photoLibrary: 'denied' } });
  await endTrip(preview, 0.1);
  await captureState('journal-editor-stationary');

  await getField(page, 'Notes').fill(NOTES);
  await scrollToTop(page.getByRole('heading', { name: 'Cover' }));
  await captureState('journal-editor-photos-denied');

  await preview.run((dev) => dev.fakes.keyValueStore.failWritesFrom());
  await getButton(page, 'Save').click();
  await captureState('journal-editor-save-failed');
  await waitForToastToHide(page);

  await getButton(page, 'Back').click();
  await captureState('journal-editor-discard');
  await getButton(page, 'Keep editing').click();

  await getButton(page, 'Delete trip').click();
  await captureState('journal-editor-delete');
});

test('detail and poster', async ({ page, preview, captureState }) => {
  await preview.open();
  await endTrip(preview, 15, ['bukpyeong-market', 'chuam-rock']);
  await getField(page, 'Title').fill('East coast, no plan');
  await getField(page, 'Notes').fill(NOTES);
  await getButton(page, 'Choose cover').click();
  await saveRecord(page);
  await waitForToastToHide(page);
  await captureState('journal-detail');
  await scrollToTop(page.getByRole('heading', { name: 'The road' }));
  await captureState('journal-detail-end');

  await getButton(page, 'View poster').click();
  await captureState('journal-poster');
  await preview.run((dev) => (dev.fakes.photoLibrary.saveResult = 'denied'));
  await getButton(page, 'Export poster').click();
  await expect(page.getByRole('alert')).toBeVisible({ timeout: 30_000 });
  await captureState('journal-poster-export-failed');
});

test('list', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.navigate('/records');
  await captureState('journal-list-empty');
  await getButton(page, 'Back').click();

  await endTrip(preview, 8, ['bukpyeong-market']);
  await saveRecord(page);
  await waitForToastToHide(page);
  await captureState('journal-detail-no-cover');
  await getButton(page, 'Back').click();

  await endTrip(preview, 12);
  await getField(page, 'Title').fill('East coast, no plan');
  await getButton(page, 'Choose cover').click();
  await saveRecord(page);
  await getButton(page, 'Back').click();

  await endTrip(preview, 3);
  await getButton(page, 'Back').click();
  await preview.navigate('/records');
  await waitForToastToHide(page);
  await captureState('journal-list');
  await scrollToTop(getButton(page, /^Tuesday.*1 stop/));
  await captureState('journal-list-poster');
});

test('list of 300 records', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.run((dev) => dev.saveEmptyTrips(300));
  await preview.load('/records');

  const list = page.getByTestId('record-list');
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(getButton(page, /^Trip 250,/)).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await scrollToTop(getButton(page, /^Trip 250,/));
  await captureState('journal-list-hundreds');
});
