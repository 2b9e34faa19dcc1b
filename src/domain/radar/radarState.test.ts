import { freeze } from '@reduxjs/toolkit';

import { createLine, createPlaceAt, startScenario } from '../../../dev/testing/radarScenario';
import { createTestNetwork } from '../../../dev/testing/roadFixtures';
import { getLookaheadLine } from './lookahead';
import { radarStateSchema } from './radarState';

const places = [createPlaceAt('a', [5, 0.3])];

function startWithCard() {
  const drive = startScenario({ places });
  drive.driveBetween(0, 0.99);
  return drive;
}

describe('the radar state', () => {
  it('gives the same drive when it is stored, read and frozen after each fix', () => {
    const expectedDrive = startScenario({ places });
    const actualDrive = startScenario({ places });
    const fixes = expectedDrive.createFixes(createLine([0, 0], [8, 0], [8, -2]), { noiseM: 8 });

    expectedDrive.deliverFixes(fixes);
    for (const fix of fixes) {
      actualDrive.deliverFixes([fix]);
      const storedJson = JSON.stringify(actualDrive.state);
      actualDrive.state = freeze(radarStateSchema.parse(JSON.parse(storedJson)), true);
    }

    expect(actualDrive.events).toEqual(expectedDrive.events);
  });

  it('stays small on a long drive', () => {
    const drive = startScenario();
    drive.driveBetween(-39, 90);
    expect(JSON.stringify(drive.state).length).toBeLessThan(1500);
  });

  it('keeps the identity of road, gridKeys and card.place while they are unchanged', () => {
    const drive = startWithCard();
    const { road, gridKeys, card } = drive.state;
    drive.driveBetween(1, 1.5);
    expect(drive.state.road).toBe(road);
    expect(drive.state.gridKeys).toBe(gridKeys);
    expect(drive.state.card.place).toBe(card.place);
  });
});

describe('a new edition of the road data', () => {
  const newEdition = createTestNetwork([
    { routeId: '1', coordinates: createLine([0, 20], [30, 20]) },
    { routeId: '7', coordinates: createLine([60, 0.01], [-20, 0.01]) },
  ]);

  it('keeps the card and the progress', () => {
    const drive = startWithCard();
    drive.network = newEdition;
    drive.driveBetween(1, 3.01);
    expect(drive.state.card.etaMin).toBe(2);
    expect(drive.kmByRoute).toEqual({ 7: expect.closeTo(3, 1) });
  });

  it('has no lookahead line until the next fix', () => {
    expect(getLookaheadLine(startWithCard().state, newEdition)).toEqual([]);
  });
});
