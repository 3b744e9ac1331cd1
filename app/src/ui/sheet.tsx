import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../api/runtime';
import { IconButton } from './button';
import { ConfirmHost } from './confirm';
import { Column, Row } from './layout';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';
import { colors, EDGE, useIsWide } from './theme';
import { ToastHost } from './toast';

/** iOS ignores a request to present or dismiss a modal while another animates, as when one sheet leads to the next. */
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list: gives it a fixed height and no padding. */
  holdsList?: boolean;
  children: ReactNode;
}

function SheetContent({ title, onClose, footer, holdsList, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, isWide && styles.wideBackdrop, { paddingTop: insets.top + 48 }]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View
        style={[
          styles.sheet,
          isWide && styles.wideSheet,
          holdsList && styles.listSheet,
          { paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.header}>
          <Text grow variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
        </Row>
        <OfflineBanner />
        <ConfirmHost />
        {holdsList ? (
          <Column grow>{children}</Column>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && (
          <Column gap={8} padding={16}>
            {footer}
          </Column>
        )}
      </View>
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

/** A sheet that has its own URL. Its route must use `createSheetOptions`. */
export function SheetScreen(props: SheetProps): ReactNode {
  const { keyboard } = useRuntime().device;
  const isFocused = useIsFocused();
  const dialogId = useId();
  const closeSheet = useEffectEvent(props.onClose);
  useEffect(
    () => (isFocused ? keyboard?.focusDialog(dialogId, () => closeSheet()) : undefined),
    [keyboard, dialogId, isFocused],
  );
  return (
    <Column grow id={dialogId} role="dialog" aria-label={props.title} aria-modal={isFocused}>
      <SheetContent {...props} />
    </Column>
  );
}

/** A bottom sheet, or a centred dialog on a wide screen. Mount it to open it. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  wideBackdrop: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.panel,
  },
  wideSheet: { borderRadius: 20, marginBottom: 48, borderWidth: 1, borderColor: colors.line },
  listSheet: { height: 620 },
  header: { paddingTop: 8, paddingLeft: EDGE, paddingRight: 4 },
  content: { padding: EDGE, paddingTop: 8, gap: 16 },
});
