import { zodResolver } from '@hookform/resolvers/zod';
import { checkoutSetupEndpoints, type Address } from '@lca/contract/checkout-setup';
import { COUNTRY_NAMES } from '@lca/contract/regions';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createSubmitHandler, FormSelectField, FormTextField, SubmitButton } from '../../ui/form';
import { Column, Row } from '../../ui/layout';
import { SheetDiscardGuard } from '../../ui/sheet';
import { useCheckoutSetupMutation } from './use-checkout-setup';

const EMPTY_ADDRESS: Address = {
  name: '',
  line1: '',
  line2: '',
  city: '',
  region: '',
  postal: '',
  country: 'US',
};
const COUNTRY_OPTIONS = Object.entries(COUNTRY_NAMES).map(([value, label]) => ({ value, label }));

export function AddressForm({
  address,
  onSaved,
}: {
  address: Address | null;
  onSaved: () => void;
}): ReactNode {
  const saveAddress = useCheckoutSetupMutation('saveAddress', onSaved);
  const form = useForm({
    resolver: zodResolver(checkoutSetupEndpoints.saveAddress.body),
    defaultValues: address ?? EMPTY_ADDRESS,
  });
  const { control } = form;
  const isUnitedStates = useWatch({ control, name: 'country' }) === 'US';
  const submit = createSubmitHandler(form, (body) => saveAddress.mutateAsync({ body }));

  return (
    <Column gap={12}>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="line1"
        label="Street address"
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <Row gap={8} align="flex-start">
        <FormTextField
          grow
          control={control}
          name="line2"
          label="Apt or unit (optional)"
          autoComplete="address-line2"
        />
        <FormTextField
          grow
          control={control}
          name="city"
          label="City"
          textContentType="addressCity"
          autoCapitalize="words"
        />
      </Row>
      <Row gap={8} align="flex-start">
        <FormTextField
          grow
          control={control}
          name="region"
          label={isUnitedStates ? 'State' : 'Province or region'}
          textContentType="addressState"
        />
        <FormTextField
          grow
          control={control}
          name="postal"
          label={isUnitedStates ? 'ZIP code' : 'Postal code'}
          inputMode={isUnitedStates ? 'numeric' : 'text'}
          autoComplete="postal-code"
          onSubmitEditing={submit}
        />
      </Row>
      <FormSelectField control={control} name="country" label="Country" options={COUNTRY_OPTIONS} />
      <SubmitButton control={control} label="Save address" onPress={submit} />
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </Column>
  );
}
