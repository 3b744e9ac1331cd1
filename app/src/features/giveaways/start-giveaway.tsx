import { zodResolver } from '@hookform/resolvers/zod';
import { giveawayEndpoints } from '@lca/contract/giveaways';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { toOptions } from '../../ui/chips';
import { createSubmitHandler, FormChipField, FormTextField, SubmitButton } from '../../ui/form';
import { Sheet, SheetDiscardGuard } from '../../ui/sheet';
import { GiveawayRules } from './giveaway-rules';
import { ELIGIBILITY_LABELS } from './giveaway-text';
import { GIVEAWAY_QUERIES, useLatestGiveaway } from './use-giveaways';

const ELIGIBILITY_OPTIONS = toOptions(ELIGIBILITY_LABELS);

export function StartGiveawaySheet({ showId, onClose }: { showId: string; onClose: () => void }): ReactNode {
  const openGiveaway = useApiMutation(giveawayEndpoints.openGiveaway, {
    invalidates: GIVEAWAY_QUERIES,
    onSuccess: onClose,
  });
  const form = useForm({
    resolver: zodResolver(giveawayEndpoints.openGiveaway.body),
    defaultValues: { prize: '', eligibility: 'everyone' },
  });
  const { control } = form;
  const eligibility = useWatch({ control, name: 'eligibility' }) ?? 'everyone';
  const submit = createSubmitHandler(form, (body) =>
    openGiveaway.mutateAsync({ params: { id: showId }, body }),
  );

  return (
    <Sheet
      title="Start a giveaway"
      onClose={onClose}
      footer={<SubmitButton control={control} label="Start giveaway" onPress={submit} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="prize"
        label="Prize"
        hint="You can't change or withdraw it later."
      />
      <FormChipField
        control={control}
        name="eligibility"
        label="Who can enter"
        options={ELIGIBILITY_OPTIONS}
      />
      <GiveawayRules eligibility={eligibility} />
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </Sheet>
  );
}

/** Opens the running giveaway, or calls `onStart` when there is none. */
export function HostGiveawayButton({ showId, onStart }: { showId: string; onStart: () => void }): ReactNode {
  const navigation = useNavigation();
  const giveaway = useLatestGiveaway(showId);
  function openSheet(): void {
    if (giveaway?.status === 'open') navigation.navigate('Giveaway', { giveawayId: giveaway.id });
    else onStart();
  }
  return <Button isCompact variant="secondary" icon={Gift} label="Giveaway" onPress={openSheet} />;
}
