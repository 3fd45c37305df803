import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastShowParams,
} from 'react-native-toast-message';
import { describeError } from '../i18n/errorMessages';
import { radii, shadows, spacing, type Tone } from '../theme';
import { Banner } from './Banner';

const config: ToastConfig = {
  banner: ({ text1, props, isVisible }) =>
    isVisible && (
      <View style={styles.toast}>
        <Banner message={text1 ?? ''} tone={props.tone} />
      </View>
    ),
};

let visibleToast: ToastShowParams | undefined;

/** Moves the visible toast to the host that is now on top, when a sheet closes. */
function transferToast(): void {
  if (visibleToast) {
    Toast.show(visibleToast);
  }
}

export function showToast(message: string, tone: Tone = 'success'): void {
  AccessibilityInfo.announceForAccessibility(message);
  visibleToast = {
    type: 'banner',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'success' ? 2000 : 5000,
    onHide() {
      visibleToast = undefined;
    },
  };
  Toast.show(visibleToast);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'danger');
}

/** Draws toasts without intercepting touches. The most recently mounted host receives them. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => transferToast, []);
  return (
    <View style={styles.host}>
      <Toast
        config={config}
        swipeable={false}
        topOffset={insets.top + spacing.sm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.screen,
    borderRadius: radii.field,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
