import { zodResolver } from '@hookform/resolvers/zod';
import { breakEndpoints, formatSpotName, type Spot } from '@lca/contract/breaks';
import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';
import { useApiMutation } from '../../api/queries';
import { optionalPriceSchema } from '../../features/breaks/break-form';
import { BREAK_QUERIES, useBreakMutation } from '../../features/breaks/use-breaks';
import { LotTermsFields, lotTermsSchema, toTypedTerms } from '../../features/shows/lot-terms';
import { Button } from '../../ui/button';
import { createSubmitHandler, FormAmountField, FormSwitchField, SubmitButton } from '../../ui/form';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';

const auctionFormSchema = lotTermsSchema.extend({ runNext: z.boolean() });

interface SpotSheetProps {
  breakId: string;
  onClose: () => void;
}

function AuctionForm({ breakId, spots, onClose }: SpotSheetProps & { spots: Spot[] }): ReactNode {
  const queueLots = useApiMutation(breakEndpoints.queueSpotLots, {
    invalidates: BREAK_QUERIES,
    onSuccess: onClose,
  });
  const form = useForm({
    resolver: zodResolver(auctionFormSchema),
    defaultValues: { ...toTypedTerms(), runNext: true },
  });
  const submit = createSubmitHandler(form, (terms) =>
    queueLots.mutateAsync({
      params: { id: breakId },
      body: { ...terms, spotIds: spots.map((spot) => spot.id) },
    }),
  );
  return (
    <FormProvider {...form}>
      <LotTermsFields />
      <FormSwitchField
        control={form.control}
        name="runNext"
        label="Run next"
        hint="Ahead of the lots already in the queue."
      />
      <SubmitButton
        control={form.control}
        label={`Add ${formatCount(spots.length, 'lot')} to the queue`}
        onPress={submit}
      />
    </FormProvider>
  );
}

function PriceForm({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactNode {
  const setPrice = useBreakMutation(breakEndpoints.setSpotPrice, onClose);
  const form = useForm({
    resolver: zodResolver(z.object({ priceCents: optionalPriceSchema })),
    defaultValues: { priceCents: spot.priceCents === null ? '' : formatCents(spot.priceCents) },
  });
  const submit = createSubmitHandler(form, (body) => setPrice.mutate({ params: { id: spot.id }, body }));
  return (
    <Row gap={8} align="flex-end">
      <FormAmountField
        grow
        control={form.control}
        name="priceCents"
        label="Fixed price"
        placeholder="None"
        onSubmitEditing={submit}
      />
      <Button isCompact variant="secondary" label="Save price" isBusy={setPrice.isPending} onPress={submit} />
    </Row>
  );
}

export function AuctionSpotsSheet({ spots, ...props }: SpotSheetProps & { spots: Spot[] }): ReactNode {
  return (
    <Sheet title="Auction the unsold spots" onClose={props.onClose}>
      <Text color="muted">Each spot becomes a lot. A spot that gets no bid goes back on the board.</Text>
      <AuctionForm spots={spots} {...props} />
    </Sheet>
  );
}

export function UnsoldSpotSheet({ spot, ...props }: SpotSheetProps & { spot: Spot }): ReactNode {
  const withdrawLot = useBreakMutation(breakEndpoints.withdrawSpotLot, props.onClose);
  return (
    <Sheet title={formatSpotName(spot)} onClose={props.onClose}>
      {spot.status === 'in_auction' ? (
        <Button
          variant="secondary"
          label="Take its lot out of the queue"
          isBusy={withdrawLot.isPending}
          onPress={() => withdrawLot.mutate({ params: { id: spot.id } })}
        />
      ) : (
        <>
          <PriceForm spot={spot} onClose={props.onClose} />
          <Heading>Or auction it</Heading>
          <AuctionForm spots={[spot]} {...props} />
        </>
      )}
    </Sheet>
  );
}
