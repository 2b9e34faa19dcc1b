import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useColors } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, spacing } from '../../theme';
import { Banner } from './Banner';
import { useBottomPadding } from './Screen';
import type { ToastAction } from './toast';

type ToastParams = ToastConfigParams<{ action?: ToastAction } | undefined>;

/** A coloured border sets the toast apart from the cards that it covers. */
function ToastBanner({ type, text1, props, isVisible, hide }: ToastParams) {
  const colors = useColors();
  if (!text1 || !isVisible) return null;
  const action = props?.action;
  const color = type === 'error' ? 'destructive' : 'positive';
  return (
    <View role="alert" style={styles.toast}>
      <Banner
        icon={type === 'error' ? 'alert-circle' : 'checkmark-circle'}
        color={color}
        message={text1}
        style={[
          styles.banner,
          { backgroundColor: colors.surfaceRaised, borderColor: colors[color] },
        ]}
        action={
          action && {
            label: action.label,
            onPress: () => {
              hide();
              action.onPress();
            },
          }
        }
      />
    </View>
  );
}

const renderToast = (params: ToastParams) => <ToastBanner {...params} />;

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  // Below the header, so that a toast covers neither Back nor the figures of Driving.
  const topOffset = useSafeAreaInsets().top + MIN_TARGET_SIZE + spacing.xl;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} bottomOffset={useBottomPadding()} />;
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', minHeight: 52 },
  toast: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: spacing.md },
});
