import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/koreanTime';
import { START_POSITIONS, START_TIME } from '../fixtures/scenario';
import { Chip, ChoiceRow, Row, Section } from './ControlRows';
import { useControls } from './useControls';

const SPEED_OPTIONS = [0, 30, 60, 80, 100].map((speedKmh) => [speedKmh, `${speedKmh}`] as const);
const MULTIPLIER_OPTIONS = [1, 2, 5, 10, 20].map((factor) => [factor, `${factor}×`] as const);
const CLOCK_SHIFTS = [
  ['−1 d', -DAY_MS],
  ['−1 h', -HOUR_MS],
  ['+10 m', 10 * MINUTE_MS],
  ['+1 h', HOUR_MS],
  ['+1 d', DAY_MS],
] as const;

export function DriveControls() {
  const { handle, world } = useControls();
  const { simulator, updateWorld } = handle;
  const { car, now } = world;
  // The radar drops a fix that is older than the trip's last one, or implausibly far from it.
  const isOnTrip = world.tripId !== null;

  return (
    <Section title="Drive">
      <ChoiceRow
        label="Speed, km/h"
        options={SPEED_OPTIONS}
        value={world.speedKmh}
        onChange={(speedKmh) => updateWorld({ speedKmh })}
      />
      <ChoiceRow
        label="Time rate"
        options={MULTIPLIER_OPTIONS}
        value={world.timeMultiplier}
        onChange={(timeMultiplier) => updateWorld({ timeMultiplier })}
      />
      <Row label="Steer">
        <Chip
          label="Turn at junction"
          isSelected={car.isTurnRequested}
          isDisabled={!car.lane}
          onPress={simulator.toggleTurn}
        />
        <Chip label="U-turn" onPress={simulator.makeUTurn} />
        {car.lane ? (
          <Chip label="Leave road" onPress={simulator.leaveRoad} />
        ) : (
          <Chip label="Join road" onPress={simulator.joinNearestRoad} />
        )}
      </Row>
      <Row label="Clock">
        {CLOCK_SHIFTS.map(([label, shiftMs]) => (
          <Chip
            key={label}
            label={label}
            isDisabled={isOnTrip && shiftMs < 0}
            onPress={() => updateWorld({ now: now + shiftMs })}
          />
        ))}
        <Chip
          label="Market day, before sunset"
          isDisabled={isOnTrip}
          onPress={() => updateWorld({ now: START_TIME })}
        />
      </Row>
      <Row label="Start at">
        {Object.entries(START_POSITIONS).map(([townName, position]) => (
          <Chip
            key={townName}
            label={townName}
            isDisabled={isOnTrip}
            onPress={() => void simulator.moveTo(position)}
          />
        ))}
      </Row>
    </Section>
  );
}
