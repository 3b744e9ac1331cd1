import { zodResolver } from '@hookform/resolvers/zod';
import { createTextSchema } from '@lca/contract/common';
import { MAX_LOT_TITLE_LENGTH, MAX_LOTS_PER_SHOW, TOO_MANY_LOTS_MESSAGE } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../../ui/form';
import { Row } from '../../../ui/layout';
import type { LotSourceProps } from './lot-batch';

const typedNumberSchema = z
  .string()
  .trim()
  .regex(/^\d{1,5}$/, 'Enter a whole number up to 99999.')
  .transform(Number);

const runSchema = z
  .object({
    name: createTextSchema(MAX_LOT_TITLE_LENGTH - ' #99999'.length, 'Say what the lots are.'),
    first: typedNumberSchema,
    last: typedNumberSchema,
  })
  .refine(({ first, last }) => last >= first, {
    path: ['last'],
    error: "It can't be below the first number.",
  })
  .refine(({ first, last }) => last - first < MAX_LOTS_PER_SHOW, {
    path: ['last'],
    error: TOO_MANY_LOTS_MESSAGE,
  });

export function NumberedSource({ onPreview }: LotSourceProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(runSchema),
    defaultValues: { name: 'Card', first: '1', last: '100' },
  });
  const { control } = form;
  const submit = createSubmitHandler(form, ({ name, first, last }) => {
    const prefix = name.replace(/ ?#$/, '');
    const lots = Array.from({ length: last - first + 1 }, (_, index) => ({
      title: `${prefix} #${first + index}`,
      cardId: null,
      grade: null,
    }));
    onPreview({ lots });
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="“Card” gives Card #1, Card #2 and so on."
      />
      <Row gap={8} align="flex-start">
        <FormTextField
          grow
          control={control}
          name="first"
          label="First number"
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormTextField
          grow
          control={control}
          name="last"
          label="Last number"
          inputMode="numeric"
          selectTextOnFocus
        />
      </Row>
      <SubmitButton control={control} label="Preview" onPress={submit} />
    </>
  );
}
