import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../api/runtime';
import { IconButton } from './button';
import { useConfirm } from './confirm';
import { ContentArea, type ContentAreaProps } from './content-area';
import { DoubleTapGuard, recordTapPosition } from './double-tap-guard';
import { Column, Row } from './layout';
import { ModalLayer } from './modal-layer';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';
import { colors, EDGE, useIsWide } from './theme';
import { ToastHost } from './toast';
import { useAndroidBack } from './use-android-back';
import { DISCARD_CONFIRMATION, useUnloadGuard } from './use-discard-guard';

interface SheetProps extends ContentAreaProps {
  title: string;
  onClose: () => void;
}

const UnsavedChangesContext = createContext<((hasUnsavedChanges: boolean) => void) | null>(null);

/** Makes the enclosing sheet ask before the user closes it. The sheet's owner can still close it without a question. */
export function SheetDiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): null {
  const setHasUnsavedChanges = useContext(UnsavedChangesContext);
  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [setHasUnsavedChanges, hasUnsavedChanges]);
  return null;
}

function useGuardedClose(
  onClose: () => void,
): [requestClose: () => void, setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void] {
  const confirm = useConfirm();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  useUnloadGuard(hasUnsavedChanges);

  function requestClose(): void {
    if (hasUnsavedChanges) confirm({ ...DISCARD_CONFIRMATION, onConfirm: onClose });
    else onClose();
  }

  return [requestClose, setHasUnsavedChanges];
}

function SheetContent({ title, onClose, ...contentProps }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  function handleBackdropTap(event: GestureResponderEvent): void {
    recordTapPosition(event);
    onClose();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, isWide && styles.wideBackdrop, { paddingTop: insets.top + 48 }]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleBackdropTap}
      />
      <View
        style={[
          styles.sheet,
          isWide && styles.wideSheet,
          contentProps.holdsList && styles.listSheet,
          { paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.header}>
          <Text grow variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
        </Row>
        <OfflineBanner />
        <ContentArea {...contentProps} />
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
  const [requestClose, setHasUnsavedChanges] = useGuardedClose(props.onClose);
  useAndroidBack(isFocused, requestClose);
  const closeSheet = useEffectEvent(requestClose);
  useEffect(
    () => (isFocused ? keyboard?.focusDialog(dialogId, () => closeSheet()) : undefined),
    [keyboard, dialogId, isFocused],
  );
  return (
    <Column grow id={dialogId} role="dialog" aria-label={props.title} aria-modal={isFocused}>
      <UnsavedChangesContext value={setHasUnsavedChanges}>
        <SheetContent {...props} onClose={requestClose} />
      </UnsavedChangesContext>
      <DoubleTapGuard />
    </Column>
  );
}

/** A bottom sheet, or a centred dialog on a wide screen. Mount it to open it. */
export function Sheet(props: SheetProps): ReactNode {
  const [requestClose, setHasUnsavedChanges] = useGuardedClose(props.onClose);
  return (
    <ModalLayer label={props.title} onClose={requestClose}>
      <UnsavedChangesContext value={setHasUnsavedChanges}>
        <SheetContent {...props} onClose={requestClose} />
      </UnsavedChangesContext>
    </ModalLayer>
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
  title: { marginVertical: 8 },
  header: { paddingTop: 8, paddingBottom: 4, paddingLeft: EDGE, paddingRight: 4 },
});
