import { StyleSheet, View } from 'react-native';

import { AppText, Button, Panel, Touchable } from '../../src/components/ui';
import { toKoreanTime } from '../../src/domain/time/koreanTime';
import { useColors } from '../../src/hooks/useTheme';
import type {
  CardNotification,
  NotificationResponse,
} from '../../src/services/interfaces/announcements';
import { spacing } from '../../src/theme';
import { useControls } from './useControls';

/** Covers the app while it is in the background, and shows its notification. */
export function LockScreen() {
  const colors = useColors();
  const { handle, world } = useControls();
  if (world.isForeground) return null;

  const time = toKoreanTime(world.now);
  return (
    <View testID="lock-screen" style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={styles.clock}>
        <AppText color="foregroundSubtle">{time.format('dddd, D MMMM')}</AppText>
        <AppText variant="hero" isFigure>
          {time.format('H:mm')}
        </AppText>
      </View>
      <View style={styles.notifications}>
        {world.notification && <Notification {...world.notification} />}
      </View>
      <Button
        variant="secondary"
        label="Return to Gilmok"
        onPress={() => handle.updateWorld({ isForeground: true })}
      />
    </View>
  );
}

function Notification({ placeId, title, body, saveLabel, goingLabel }: CardNotification) {
  const { handle } = useControls();

  function sendResponse(action: NotificationResponse['action']) {
    if (action === 'open') handle.updateWorld({ isForeground: true });
    void handle.fakes.notifications.respond({ action, placeId });
  }

  return (
    <Panel style={styles.notification}>
      <Touchable aria-label={title} onPress={() => sendResponse('open')}>
        <AppText variant="footnote" color="foregroundSubtle">
          Gilmok
        </AppText>
        <AppText variant="heading">{title}</AppText>
        <AppText>{body}</AppText>
      </Touchable>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="regular"
          label={saveLabel}
          onPress={() => sendResponse('save')}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="regular"
          label={goingLabel}
          onPress={() => sendResponse('going')}
          style={styles.action}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  clock: { alignItems: 'center', marginVertical: spacing.xl },
  notifications: { flex: 1 },
  notification: { gap: spacing.md, padding: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
