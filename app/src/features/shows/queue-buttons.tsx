import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';

export type QueueSheetName = 'add' | 'bulk' | 'reorder';

export function QueueButtons({
  queuedCount,
  onOpen,
}: {
  queuedCount: number;
  onOpen: (sheet: QueueSheetName) => void;
}): ReactNode {
  return (
    <Row gap={8}>
      <Button grow isCompact variant="secondary" label="Add a lot" onPress={() => onOpen('add')} />
      <Button grow isCompact variant="secondary" label="Add in bulk" onPress={() => onOpen('bulk')} />
      <IconButton
        icon={ArrowUpDown}
        label="Reorder"
        disabled={queuedCount < 2}
        onPress={() => onOpen('reorder')}
      />
    </Row>
  );
}
