import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Button, Panel } from '../../src/components/ui';
import { toKoreanTime } from '../../src/domain/time/koreanTime';
import { radii, spacing } from '../../src/theme';
import { Chip, Row, Section } from './ControlRows';
import { DriveControls } from './DriveControls';
import { PhoneControls } from './PhoneControls';
import { useControls } from './useControls';

export function ControlPanel() {
  const { handle } = useControls();
  return (
    <Panel testID="simulator-panel" style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Header />
        <AppText variant="footnote" color="foregroundSubtle" style={styles.hint}>
          Pick a road in the app and press Start: the car sets off by itself. The places are samples
          around Donghae, on routes 7, 38 and 42.
        </AppText>
        <DriveControls />
        <PhoneControls />
        <Output />
        <Chip label="Reset to first launch" onPress={() => void handle.reset()} />
      </ScrollView>
    </Panel>
  );
}

function Header() {
  const { handle, world } = useControls();
  const { now, car, isDriving } = world;
  const roadName = car.lane ? `Route ${car.lane.routeId}` : 'Off road';

  function toggleDriving() {
    if (!isDriving && !car.lane) handle.simulator.joinNearestRoad();
    handle.updateWorld({ isDriving: !isDriving });
  }

  return (
    <View style={styles.header}>
      <View style={styles.headerText}>
        <AppText variant="subtitle">Simulator</AppText>
        <AppText variant="caption" color="foregroundSubtle" isFigure>
          {toKoreanTime(now).format('ddd D MMM, HH:mm')} · {isDriving ? roadName : 'Paused'}
        </AppText>
      </View>
      <Button
        variant="secondary"
        size="regular"
        icon={isDriving ? 'pause' : 'play'}
        label={isDriving ? 'Pause' : 'Drive'}
        onPress={toggleDriving}
      />
    </View>
  );
}

/** What the app has handed to the phone. */
function Output() {
  const { lastSpokenText, lastOpenedUrl, lastSavedPhotoUri } = useControls().world;
  return (
    <Section title="Output">
      <Row label="Voice">
        <AppText variant="footnote" style={styles.outputText}>
          {lastSpokenText ?? 'Nothing yet'}
        </AppText>
      </Row>
      {lastOpenedUrl && (
        <Row label="Opened link">
          <AppText variant="footnote" selectable style={styles.outputText}>
            {lastOpenedUrl}
          </AppText>
        </Row>
      )}
      {lastSavedPhotoUri && (
        <Row label="Photos">
          <Image
            aria-label="Saved photo"
            source={{ uri: lastSavedPhotoUri }}
            resizeMode="contain"
            style={styles.photo}
          />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: radii.xl },
  content: { padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
  hint: { paddingBottom: spacing.md },
  headerText: { flex: 1 },
  outputText: { flex: 1, paddingVertical: spacing.sm },
  photo: { width: 160, height: 200 },
});
