import { expect, test } from '../support';

const TRIPS = [
  { name: 'poster-no-movement', minutes: 0, placeIds: [] },
  { name: 'poster-short-hop', minutes: 2, placeIds: [] },
  {
    name: 'poster-stops',
    minutes: 20,
    placeIds: ['bukpyeong-market', 'chuam-rock', 'maengbang-beach'],
  },
];

for (const { name, ...trip } of TRIPS) {
  test(name, async ({ page, preview, captureState }) => {
    await preview.open();
    const tripId = await preview.run(async (dev, { minutes, placeIds }) => {
      await dev.startTrip();
      for (const placeId of placeIds) {
        await dev.driveUntilCard(placeId);
        await dev.goToCardPlace(placeId);
      }
      await dev.driveMinutes(minutes);
      return dev.endTrip();
    }, trip);

    await preview.navigate(`/records/${tripId}/poster`);
    await expect(page.getByRole('img', { name: /^Poster:/ })).toBeVisible();
    await captureState(name);
  });
}
