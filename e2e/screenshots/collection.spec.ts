import { readFileSync } from 'node:fs';

import { listCoverageCellIds } from '../../src/domain/progress/coverage';
import { encodeCellIds } from '../../src/domain/progress/routeProgress';
import { createRoadNetwork } from '../../src/domain/roads/roadNetwork';
import { ROUTES } from '../../src/domain/roads/routeCatalogue';
import { expect, test } from '../support';
import type { PreviewPage } from '../support/preview';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Stores progress as if the first `share` of each route had been driven. */
async function seedProgress(preview: PreviewPage, shareByRoute: Record<string, number>) {
  const network = createRoadNetwork(
    JSON.parse(readFileSync('dev/generated/previewNetwork.json', 'utf8')),
  );
  const progress = Object.entries(shareByRoute).map(([routeId, share], index) => {
    const edges = network.edges.filter((edge) => edge.routeId === routeId);
    const drivenEdges = edges.slice(0, Math.ceil(edges.length * share));
    const cellIds = drivenEdges.flatMap((edge) =>
      listCoverageCellIds(network, { edge, fromOffsetM: 0, toOffsetM: edge.lengthM }),
    );
    return {
      routeId,
      kmDriven: drivenEdges.reduce((totalKm, edge) => totalKm + edge.lengthM / 1000, 0),
      firstDrivenAt: Date.UTC(2026, 0, 3) + index * 5 * DAY_MS,
      lastTripId: 'seeded',
      coveredCells: encodeCellIds(cellIds),
    };
  });
  await preview.run((dev, payloads) => {
    for (const payload of payloads)
      dev.appStore.dispatch({ type: 'progress/progressStored', payload });
  }, progress);
}

test('empty collection', async ({ page, preview, captureState }) => {
  await preview.open();
  await preview.navigate('/collection');
  await expect(page.getByText('0 / 51')).toBeVisible();
  await captureState('collection-empty');

  await preview.navigate('/collection/42');
  await captureState('collection-route-not-driven');
});

test('partial collection', async ({ page, preview, captureState }) => {
  await preview.open();
  await seedProgress(preview, { 1: 0.25, 2: 0.3, 6: 0.7, 7: 0.45, 38: 0.2, 42: 0.4 });
  await preview.navigate('/collection');
  await expect(page.getByText('6 / 51')).toBeVisible();
  await captureState('collection-some');

  await preview.navigate('/collection/7');
  await captureState('collection-route');
});

test('complete collection', async ({ page, preview, captureState }) => {
  await preview.open();
  await seedProgress(preview, Object.fromEntries(ROUTES.map(({ routeId }) => [routeId, 0.8])));
  await preview.navigate('/collection');
  await expect(page.getByText('51 / 51')).toBeVisible();
  await captureState('collection-complete');
});
