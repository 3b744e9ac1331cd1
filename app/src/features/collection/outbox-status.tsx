import { formatItemName, type CollectionItem } from '@lca/contract/collection';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Panel, Row } from '../../ui/layout';
import { ErrorText, Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { isPending } from './outbox';
import { useOutbox } from './outbox-provider';

/** How many edits are unsent, and each edit that the server refused. */
export function OutboxStatus({ onOpenItem }: { onOpenItem: (item: CollectionItem) => void }): ReactNode {
  const outbox = useOutbox();
  const edits = useStore(outbox.store, (state) => state.edits);
  const pendingCount = edits.filter(isPending).length;
  return (
    <>
      {pendingCount > 0 && (
        <Row role="status" gap={8} padding={4}>
          <CloudUpload size={16} color={colors.gold} />
          <Text
            variant="caption"
            color="muted"
          >{`${formatCount(pendingCount, 'change')} waiting to sync`}</Text>
        </Row>
      )}
      {edits
        .filter((edit) => !isPending(edit))
        .map((edit) => (
          <Panel key={edit.id} gap={8}>
            <Text variant="label">{`Your change to ${formatItemName(edit.item)} wasn't saved`}</Text>
            <ErrorText message={edit.refusal} />
            <Row gap={8}>
              <Button isCompact variant="light" label="Edit" onPress={() => onOpenItem(edit.item)} />
              <Button
                isCompact
                variant="secondary"
                label="Dismiss"
                onPress={() => void outbox.removeEdit(edit)}
              />
            </Row>
          </Panel>
        ))}
    </>
  );
}
