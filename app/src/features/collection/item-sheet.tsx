import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculateGainCents,
  itemInputSchema,
  requireCardOrTitle,
  type CollectionItem,
  type ItemInput,
} from '@lca/contract/collection';
import { formatCents } from '@lca/contract/money';
import { formatCardDetails, type Card } from '@lca/contract/price-guide';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useRuntime, useUser } from '../../api/runtime';
import { createOptionalAmountSchema } from '../../ui/amount-schemas';
import { Button } from '../../ui/button';
import { createSubmitHandler, FormAmountField, FormTextField, SubmitButton } from '../../ui/form';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Sheet, SheetDiscardGuard } from '../../ui/sheet';
import { findCachedEstimate } from './item-cache';
import { useOutbox } from './outbox-provider';

export const STORAGE_FULL_MESSAGE =
  "This device couldn't store the change. Free up some space and try again.";

const itemFormSchema = itemInputSchema
  .extend({
    quantity: z.string().transform(Number).pipe(itemInputSchema.shape.quantity.unwrap()),
    costCents: createOptionalAmountSchema(itemInputSchema.shape.costCents.unwrap().unwrap()),
  })
  .superRefine(requireCardOrTitle);

const CARD_FIELDS = ['customTitle', 'set', 'year', 'number', 'finish'] as const;

export function createBlankItem(
  id: string,
  card: Card | null = null,
  grade: string | null = null,
): CollectionItem {
  const input = itemInputSchema.parse({ cardId: card?.id });
  return {
    ...input,
    id,
    card,
    grade,
    reservedQuantity: 0,
    addedAt: new Date().toISOString(),
    estimate: null,
    gainCents: null,
  };
}

interface ItemSheetProps {
  title: string;
  item: CollectionItem;
  /** Lets the user link the item to a card of the price guide. */
  CardPicker?: ComponentType<{ onPick: (card: Card) => void; onClose: () => void }>;
  onSaved?: () => void;
  onClose: () => void;
  /** Actions on an existing item. */
  children?: ReactNode;
}

/** Saves through the outbox, so it works offline. */
export function ItemSheet({
  title,
  item,
  CardPicker,
  onSaved,
  onClose,
  children,
}: ItemSheetProps): ReactNode {
  const { queryClient } = useRuntime();
  const outbox = useOutbox();
  const isVip = useUser()?.vip ?? false;
  const [card, setCard] = useState(item.card);
  const [isPickingCard, setIsPickingCard] = useState(false);
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {
      ...item,
      quantity: String(item.quantity),
      costCents: item.costCents === null ? '' : formatCents(item.costCents),
    },
  });
  const {
    control,
    formState: { isDirty },
  } = form;

  function linkCard(pickedCard: Card): void {
    form.setValue('cardId', pickedCard.id);
    for (const name of CARD_FIELDS) form.setValue(name, null, { shouldValidate: true });
    setCard(pickedCard);
    setIsPickingCard(false);
  }

  function buildItem(input: ItemInput): CollectionItem {
    const estimate = card && findCachedEstimate(queryClient, card.id, input.grade);
    return {
      ...item,
      ...input,
      card,
      estimate,
      gainCents: isVip ? calculateGainCents({ ...input, estimate }) : null,
    };
  }

  const submit = createSubmitHandler(form, async (input) => {
    try {
      await outbox.addEdit('save', buildItem(input));
    } catch {
      form.setError('root', { message: STORAGE_FULL_MESSAGE });
      return;
    }
    onClose();
    onSaved?.();
  });

  const openPicker = (): void => setIsPickingCard(true);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton worksOffline control={control} label="Save" onPress={submit} />}
    >
      {card ? (
        <ListRow
          leading={<Thumbnail url={card.imageUrl} name={card.name} />}
          title={card.name}
          subtitle={formatCardDetails(card)}
          trailing={
            CardPicker && <Button isCompact variant="secondary" label="Change" onPress={openPicker} />
          }
        />
      ) : (
        CardPicker && (
          <Button variant="secondary" icon={BookOpen} label="Find in the price guide" onPress={openPicker} />
        )
      )}
      {children}
      {!card && (
        <FormTextField control={control} name="customTitle" label="Name" placeholder="Signed ticket stub" />
      )}
      <Row gap={8} align="flex-start">
        <FormTextField
          grow
          control={control}
          name="quantity"
          label="Quantity"
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormAmountField grow control={control} name="costCents" label="Cost each" placeholder="Optional" />
      </Row>
      <Row gap={8} align="flex-start">
        <FormTextField
          grow
          control={control}
          name="grade"
          label="Grade"
          placeholder="Ungraded"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField grow control={control} name="condition" label="Condition" placeholder="Optional" />
      </Row>
      {!card && (
        <>
          <Row gap={8} align="flex-start">
            <FormTextField grow control={control} name="set" label="Set" placeholder="Optional" />
            <FormTextField grow control={control} name="year" label="Year" placeholder="Optional" />
          </Row>
          <FormTextField control={control} name="number" label="Number" placeholder="Optional" />
        </>
      )}
      <Row gap={8} align="flex-start">
        <FormTextField
          grow
          control={control}
          name="finish"
          label="Finish"
          placeholder={card?.variant ?? 'Optional'}
        />
        <FormTextField grow control={control} name="language" label="Language" placeholder="Optional" />
      </Row>
      <FormTextField
        multiline
        control={control}
        name="notes"
        label="Notes"
        placeholder="Only you see these"
      />
      {CardPicker && isPickingCard && (
        <CardPicker onPick={linkCard} onClose={() => setIsPickingCard(false)} />
      )}
      <SheetDiscardGuard hasUnsavedChanges={isDirty || card !== item.card} />
    </Sheet>
  );
}
