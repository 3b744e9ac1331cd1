import { zodResolver } from '@hookform/resolvers/zod';
import { parcelEndpoints, type Parcel } from '@lca/contract/parcels';
import {
  CARRIERS,
  trackingInputSchema,
  trackingNumberSchema,
  type Carrier,
  type TrackingInput,
} from '@lca/contract/tracking';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api/queries';
import { createSubmitHandler, FormSelectField, FormTextField, SubmitButton } from '../../ui/form';
import { Column } from '../../ui/layout';
import { SheetDiscardGuard } from '../../ui/sheet';

const SUGGESTION_DEBOUNCE_MS = 200;
const CARRIER_OPTIONS = CARRIERS.map((carrier) => ({ value: carrier, label: carrier }));

function useSuggestedCarrier(typedText: string): Carrier | null {
  const [tracking, setTracking] = useState('');
  useEffect(() => {
    const timer = setTimeout(
      () => setTracking(trackingNumberSchema.catch('').parse(typedText)),
      SUGGESTION_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [typedText]);
  const query = useApiQuery(
    parcelEndpoints.suggestCarrier,
    { query: { tracking } },
    { enabled: tracking !== '' },
  );
  return query.data?.carrier ?? null;
}

interface TrackingFormProps {
  parcel: Parcel;
  submitLabel: string;
  onSubmit: (input: TrackingInput) => Promise<unknown>;
}

/** Unless the seller picks a carrier, the server detects it, so a scanner's Enter need not wait for the suggestion. */
export function TrackingForm({ parcel, submitLabel, onSubmit }: TrackingFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(trackingInputSchema),
    defaultValues: { tracking: parcel.tracking ?? '', carrier: null },
  });
  const { control } = form;
  const suggestedCarrier = useSuggestedCarrier(useWatch({ control, name: 'tracking' })) ?? parcel.carrier;
  const automaticOption = {
    value: null,
    label: suggestedCarrier ? `${suggestedCarrier} (suggested)` : 'Not detected yet',
  };
  const submit = createSubmitHandler(form, onSubmit);
  return (
    <Column gap={12}>
      <FormTextField
        control={control}
        name="tracking"
        label="Tracking number"
        placeholder="Paste or type"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FormSelectField
        control={control}
        name="carrier"
        label="Carrier"
        options={[automaticOption, ...CARRIER_OPTIONS]}
      />
      <SubmitButton control={control} label={submitLabel} onPress={submit} />
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </Column>
  );
}
