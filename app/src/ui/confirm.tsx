import { createContext, useContext, useState, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { Button } from './button';
import { Column, Panel, Row } from './layout';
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
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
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
    </Modal>
  );
}

/** iOS presents a modal only from the topmost one, so each sheet has its own provider. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return (
    <ConfirmContext value={setConfirmation}>
      {children}
      {confirmation && <ConfirmDialog {...confirmation} onClose={() => setConfirmation(null)} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  dialog: { width: '100%', maxWidth: 380, borderWidth: 1, borderColor: colors.line },
});
