import type { DescribedItem } from '@lca/contract/collection';
import type { TradeInput } from '@lca/contract/trades';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/text';
import { ItemPickerSheet } from './item-picker-sheet';
import { TradeSide } from './trade-side';

const SIDE_LABELS = {
  requestedItemIds: { title: 'You get', pickerTitle: 'Choose their items' },
  offeredItemIds: { title: 'You give', pickerTitle: 'Choose your items' },
};

interface OfferSideFieldProps {
  control: Control<TradeInput>;
  name: keyof typeof SIDE_LABELS;
  /** The shared collection to choose from, or null for the user's own. */
  slug: string | null;
}

export function OfferSideField({ control, name, slug }: OfferSideFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [items, setItems] = useState<DescribedItem[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { title, pickerTitle } = SIDE_LABELS[name];

  function toggleItem(item: DescribedItem): void {
    const nextItems = field.value.includes(item.id)
      ? items.filter(({ id }) => id !== item.id)
      : [...items, item];
    setItems(nextItems);
    field.onChange(nextItems.map(({ id }) => id));
  }

  return (
    <TradeSide title={title} items={items} onRemoveItem={toggleItem}>
      <Button
        isCompact
        variant="secondary"
        icon={Plus}
        label={pickerTitle}
        onPress={() => setIsPickerOpen(true)}
      />
      <ErrorText message={fieldState.error?.message} />
      {isPickerOpen && (
        <ItemPickerSheet
          title={pickerTitle}
          slug={slug}
          selectedIds={field.value}
          onToggleItem={toggleItem}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TradeSide>
  );
}
