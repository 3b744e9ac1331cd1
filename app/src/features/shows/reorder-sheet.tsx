import { LegendList } from '@legendapp/list/react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { LIST_PROPS } from '../../ui/list-props';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

function ClearQueueButton({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const confirm = useConfirm();
  const confirmClearing = (): void =>
    confirm({
      title: 'Remove every queued lot?',
      message: 'Lots with pre-bids and spots in a break stay.',
      confirmLabel: 'Remove all',
      isDestructive: true,
      onConfirm,
    });
  return <Button variant="danger" label="Clear the queue" onPress={confirmClearing} />;
}

interface ReorderSheetProps<Lot> {
  /** The queued lots, in order. */
  lots: Lot[];
  onMove: (lot: Lot, queueIndex: number) => void;
  onClear: () => void;
  onClose: () => void;
}

export function ReorderSheet<Lot extends { id: string; title: string }>({
  lots,
  onMove,
  onClear,
  onClose,
}: ReorderSheetProps<Lot>): ReactNode {
  function clearQueue(): void {
    onClear();
    onClose();
  }
  return (
    <Sheet
      holdsList
      title="Reorder the queue"
      onClose={onClose}
      footer={<ClearQueueButton onConfirm={clearQueue} />}
    >
      <LegendList
        {...LIST_PROPS}
        data={lots}
        extraData={lots}
        keyExtractor={(lot) => lot.id}
        renderItem={({ item: lot, index }) => (
          <ListRow
            title={lot.title}
            trailing={
              <Row>
                <IconButton
                  icon={ArrowUpToLine}
                  label={`Run ${lot.title} next`}
                  disabled={index === 0}
                  onPress={() => onMove(lot, 0)}
                />
                <IconButton
                  icon={ArrowUp}
                  label={`Move ${lot.title} up`}
                  disabled={index === 0}
                  onPress={() => onMove(lot, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={`Move ${lot.title} down`}
                  disabled={index === lots.length - 1}
                  onPress={() => onMove(lot, index + 1)}
                />
              </Row>
            }
          />
        )}
        recycleItems={false}
        estimatedItemSize={57}
      />
    </Sheet>
  );
}
