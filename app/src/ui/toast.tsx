import { isTransientError } from '@lca/contract/errors';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { colors, RADIUS } from './theme';

interface ToastContent {
  title: string;
  detail?: string;
  color?: 'text' | 'green' | 'red';
  action?: { label: string; onPress: () => void };
}

function ToastView({
  props: { title, detail, color, action },
  isVisible,
}: ToastConfigParams<ToastContent>): ReactNode {
  if (!isVisible) return null;
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }
  return (
    <Row role="alert" gap={12} padding={12} style={styles.toast}>
      <Column grow>
        <Text variant="label" color={color} numberOfLines={3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {action && <Button isCompact variant="light" label={action.label} onPress={runAction} />}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = { app: ToastView };

let visibleToast: ToastContent | null = null;

function presentToast(content: ToastContent): void {
  visibleToast = content;
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action ? 6000 : 3500,
    onHide() {
      if (visibleToast === content) visibleToast = null;
    },
  });
}

/** A sheet that closes unmounts its host, so the toast is presented again in the host beneath. */
function restoreVisibleToast(): void {
  if (visibleToast) presentToast(visibleToast);
}

/** The most recently mounted host shows the toast, so a modal mounts its own. */
export function ToastHost(): ReactNode {
  useEffect(() => restoreVisibleToast, []);
  return <Toast type="app" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 60} />;
}

export function showToast(content: ToastContent): void {
  presentToast(content);
  AccessibilityInfo.announceForAccessibility(content.title);
}

/** Offers `retry` when the failure is temporary. Fits the `onError` option of `useApiMutation`. */
export function showErrorToast(error: Error, retry?: () => void): void {
  showToast({
    title: error.message,
    color: 'red',
    action: retry && isTransientError(error) ? { label: 'Retry', onPress: retry } : undefined,
  });
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 440,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
});
