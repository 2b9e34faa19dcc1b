import { expect, test } from '../support';

test('not found', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.navigate('/no-such-screen');
  await expect(page.getByText('This road ends here')).toBeVisible();
  await captureState('app-not-found');
});

test('stored data unreadable', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.run((dev) => dev.fakes.keyValueStore.setItem('progress:7', '{"version":'));
  await preview.load('/');
  await expect(page.getByText(/couldn't be read/)).toBeVisible();
  await captureState('app-unreadable-data');
});

test('error boundary', async ({ page, preview, captureState, expectedMessages }) => {
  expectedMessages.push(/TypeError/);
  await preview.open();
  await preview.run((dev) => {
    dev.fakes.placeSource.places = [{ ...dev.findPlace('chuam-rock'), name: null }];
    return dev.savePlace('chuam-rock');
  });
  await preview.run((dev) => dev.router.navigate('/saved'));
  await expect(page.getByText('Something went wrong')).toBeAttached();
  // Hides the development overlay, which covers the app's own screen.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
  await captureState('app-error');
});
