import { Chip, ChoiceRow, Row, Section } from './ControlRows';
import { useControls } from './useControls';

const APP_STATE_OPTIONS = [
  [true, 'Foreground'],
  [false, 'Background'],
] as const;

const NETWORK_OPTIONS = [
  ['online', 'Online'],
  ['failing', 'Failing'],
  ['hanging', 'Hanging'],
  ['airplane', 'Airplane'],
] as const;

const ANSWER_OPTIONS = [
  ['granted', 'Allow'],
  ['denied', 'Deny'],
] as const;

const PERMISSION_LABELS = [
  ['foregroundLocation', 'Location'],
  ['backgroundLocation', 'Always'],
  ['notifications', 'Notifications'],
  ['photoLibrary', 'Photos'],
] as const;

export function PhoneControls() {
  const { handle, world } = useControls();
  const { updateWorld, setPermissions } = handle;
  const { permissions, hasGpsSignal } = world;
  const { isLocationServiceEnabled, isLocationPrecise } = permissions;

  function toggleGpsSignal() {
    updateWorld({ hasGpsSignal: !hasGpsSignal });
    void handle.simulator.emitFix();
  }

  return (
    <Section title="Phone">
      <ChoiceRow
        label="App"
        options={APP_STATE_OPTIONS}
        value={world.isForeground}
        onChange={(isForeground) => updateWorld({ isForeground })}
      />
      <ChoiceRow
        label="Network"
        options={NETWORK_OPTIONS}
        value={world.network}
        onChange={(network) => updateWorld({ network })}
      />
      <Row label="GPS">
        <Chip
          label="Switched on"
          isSelected={isLocationServiceEnabled}
          onPress={() =>
            void setPermissions({ isLocationServiceEnabled: !isLocationServiceEnabled })
          }
        />
        <Chip label="Signal" isSelected={hasGpsSignal} onPress={toggleGpsSignal} />
        <Chip
          label="Precise"
          isSelected={isLocationPrecise}
          onPress={() => void setPermissions({ isLocationPrecise: !isLocationPrecise })}
        />
      </Row>
      <ChoiceRow
        label="Prompts"
        options={ANSWER_OPTIONS}
        value={world.promptAnswer}
        onChange={(promptAnswer) => updateWorld({ promptAnswer })}
      />
      <Row label="Granted">
        {PERMISSION_LABELS.map(([kind, label]) => {
          const isGranted = permissions[kind] === 'granted';
          return (
            <Chip
              key={kind}
              label={label}
              isSelected={isGranted}
              onPress={() => void setPermissions({ [kind]: isGranted ? 'denied' : 'granted' })}
            />
          );
        })}
      </Row>
    </Section>
  );
}
