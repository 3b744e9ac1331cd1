import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useId, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Column, Panel, Row } from './layout';
import { ModalLayer } from './modal-layer';
import { Heading, Text } from './text';
import { colors } from './theme';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

const ConfirmContext = createContext<((confirmation: Confirmation) => void) | null>(null);

interface DialogHosts {
  dialog: ReactNode;
  topmostHostId?: string;
  /** Returns a function that removes the host. */
  addHost?: (hostId: string) => () => void;
}

const DialogHostsContext = createContext<DialogHosts>({ dialog: null });

/** Asks before something that cannot be undone. */
export function useConfirm(): (confirmation: Confirmation) => void {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside ConfirmProvider');
  return confirm;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Column grow align="center" justify="center" padding={24} style={styles.backdrop}>
        <Panel padding={20} gap={16} style={styles.dialog}>
          <Heading>{title}</Heading>
          <Text color="muted">{message}</Text>
          <Row gap={8} align="stretch">
            <Button grow variant="secondary" label={cancelLabel} onPress={onClose} />
            <Button
              grow
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={handleConfirm}
            />
          </Row>
        </Panel>
      </Column>
    </ModalLayer>
  );
}

/** iOS presents a modal only from the topmost one, so the dialog renders in the screen or sheet that opened last. */
export function ConfirmHost(): ReactNode {
  const hostId = useId();
  const { dialog, topmostHostId, addHost } = useContext(DialogHostsContext);
  useFocusEffect(useCallback(() => addHost?.(hostId), [addHost, hostId]));
  return hostId === topmostHostId ? dialog : null;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const addHost = useCallback((hostId: string) => {
    setHostIds((current) => [...current, hostId]);
    return () => setHostIds((current) => current.filter((id) => id !== hostId));
  }, []);

  const dialog = confirmation && <ConfirmDialog {...confirmation} onClose={() => setConfirmation(null)} />;
  return (
    <ConfirmContext value={setConfirmation}>
      <DialogHostsContext value={{ dialog, topmostHostId: hostIds.at(-1), addHost }}>
        {children}
      </DialogHostsContext>
      {hostIds.length === 0 && dialog}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  dialog: { width: '100%', maxWidth: 380, borderWidth: 1, borderColor: colors.line },
});
