import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_LOTS_PER_SHOW,
  TOO_MANY_LOTS_MESSAGE,
  type AddLotsInput,
  type NewLot,
} from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useRuntime } from '../../../api/runtime';
import { ExpandableRows } from '../../../ui/expandable-rows';
import { createSubmitHandler, SubmitButton } from '../../../ui/form';
import { formatCount } from '../../../ui/format';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { ErrorText, Text } from '../../../ui/text';
import { describeLotTerms, LotTermsFields, lotTermsSchema, toTypedTerms, type LotTerms } from '../lot-terms';
import type { LotBatch } from './lot-batch';

interface BatchPreviewSheetProps {
  batch: LotBatch;
  existingLots: LotTerms[];
  onAdd: (input: AddLotsInput) => unknown;
  onClose: () => void;
}

export function BatchPreviewSheet({
  batch,
  existingLots,
  onAdd,
  onClose,
}: BatchPreviewSheetProps): ReactNode {
  const { lots, problems = [], ignoredColumns = [] } = batch;
  const [requestId] = useState(useRuntime().device.createId);
  const form = useForm({
    resolver: zodResolver(lotTermsSchema),
    defaultValues: toTypedTerms(existingLots.at(-1)),
  });
  const { data: previewTerms } = lotTermsSchema.safeParse(useWatch({ control: form.control }));
  const needsTerms = lots.some((lot) =>
    [lot.startCents, lot.durationSec, lot.suddenDeath].includes(undefined),
  );
  const isOverLimit = existingLots.length + lots.length > MAX_LOTS_PER_SHOW;
  const submit = createSubmitHandler(form, (terms) =>
    onAdd({ requestId, lots: lots.map((lot): NewLot => ({ photoUrl: null, ...terms, ...lot })) }),
  );

  const footer = (
    <>
      <ErrorText message={isOverLimit ? TOO_MANY_LOTS_MESSAGE : null} />
      <SubmitButton
        control={form.control}
        label={`Add ${formatCount(lots.length, 'lot')}`}
        disabled={isOverLimit || lots.length === 0}
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet title="Preview" onClose={onClose} footer={footer}>
      {problems.length > 0 && (
        <Column gap={4}>
          <Text
            role="alert"
            variant="label"
            color="red"
          >{`${formatCount(problems.length, 'row')} will be left out`}</Text>
          <ExpandableRows
            items={problems}
            renderItem={({ rowNumber, message }) => (
              <Text key={rowNumber} variant="caption">{`Row ${rowNumber}: ${message}`}</Text>
            )}
          />
        </Column>
      )}
      {ignoredColumns.length > 0 && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={4}
        >{`Columns not used: ${ignoredColumns.join(', ')}`}</Text>
      )}
      {needsTerms && (
        <Column gap={8}>
          <Text variant="label">
            {lots.some((lot) => lot.startCents ?? lot.durationSec)
              ? "Where a row doesn't say"
              : 'For every lot'}
          </Text>
          <FormProvider {...form}>
            <LotTermsFields />
          </FormProvider>
        </Column>
      )}
      <ExpandableRows
        items={lots}
        renderItem={(lot, index) => (
          <ListRow
            key={index}
            title={`${existingLots.length + index + 1}. ${lot.title}`}
            subtitle={previewTerms && describeLotTerms({ ...previewTerms, ...lot })}
          />
        )}
      />
    </Sheet>
  );
}
