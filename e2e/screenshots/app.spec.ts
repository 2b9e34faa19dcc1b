import { expect, test } from '../support';

test('not found', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.navigate('/no-such-screen');
  await expect(page.getByText('This road ends here')).toBeVisible();
  await captureState('app-not-found');
});
