import { zodResolver } from '@hookform/resolvers/zod';
import { formatCents } from '@lca/contract/money';
import { showBuyingEndpoints, type BuyerState } from '@lca/contract/show-buying';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useApiMutation } from '../../api/queries';
import { typedPriceSchema } from '../../ui/amount-schemas';
import { Button } from '../../ui/button';
import { createSubmitHandler, FormAmountField, SubmitButton } from '../../ui/form';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { showErrorToast } from '../../ui/toast';

const limitFormSchema = z.object({ limitCents: typedPriceSchema });

interface LimitFormProps {
  showId: string;
  limitCents: number | null;
  onDone: () => void;
}

function LimitForm({ showId, limitCents, onDone }: LimitFormProps): ReactNode {
  const params = { id: showId };
  const options = { invalidates: [showBuyingEndpoints.getBuyerState], onSuccess: onDone };
  const setLimit = useApiMutation(showBuyingEndpoints.setSpendingLimit, options);
  const removeLimit = useApiMutation(showBuyingEndpoints.removeSpendingLimit, {
    ...options,
    onError: showErrorToast,
  });
  const form = useForm({
    resolver: zodResolver(limitFormSchema),
    defaultValues: { limitCents: limitCents === null ? '' : formatCents(limitCents) },
  });
  const submit = createSubmitHandler(form, (body) => setLimit.mutateAsync({ params, body }));

  return (
    <Column gap={8}>
      <FormAmountField
        autoFocus
        control={form.control}
        name="limitCents"
        label="Spending limit for this show"
        hint="Counts your wins, your spots and a leading bid at its maximum, with shipping and tax. Shop purchases are separate."
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label="Save limit" onPress={submit} />
      <Row gap={8}>
        <Button grow variant="plain" label="Cancel" onPress={onDone} />
        {limitCents !== null && (
          <Button
            grow
            variant="danger"
            label="Remove limit"
            isBusy={removeLimit.isPending}
            onPress={() => removeLimit.mutate({ params })}
          />
        )}
      </Row>
    </Column>
  );
}

export function SpendingLimit({
  showId,
  state: { limitCents, committedCents },
}: {
  showId: string;
  state: BuyerState;
}): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing)
    return <LimitForm showId={showId} limitCents={limitCents} onDone={() => setIsEditing(false)} />;
  const texts =
    limitCents === null
      ? { title: 'Set a spending limit', subtitle: "We'll stop any bid that would go over it." }
      : {
          title: `Spending limit: ${formatCents(limitCents)}`,
          subtitle: `${formatCents(Math.max(0, limitCents - committedCents))} left`,
        };
  return <ListRow icon={Gauge} {...texts} onPress={() => setIsEditing(true)} />;
}
