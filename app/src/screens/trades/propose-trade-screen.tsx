import { zodResolver } from '@hookform/resolvers/zod';
import { sharingEndpoints } from '@lca/contract/sharing';
import { tradeEndpoints, tradeInputSchema, type TradeInput } from '@lca/contract/trades';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { isNotAvailableError, NotAvailable } from '../../features/trades/not-available';
import { OfferSideField } from '../../features/trades/offer-side-field';
import { describeTradeTerms } from '../../features/trades/trade-view';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryPlaceholder, SignInPrompt, type QueryStatus } from '../../ui/states';
import { Text } from '../../ui/text';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { OwnAddressPanel } from './own-address-panel';

function OfferForm({ slug, ownerHandle }: { slug: string; ownerHandle: string }): ReactNode {
  const navigation = useNavigation();
  const [id] = useState(useRuntime().device.createId);
  const form = useForm<TradeInput>({
    resolver: zodResolver(tradeInputSchema),
    defaultValues: { id, slug, offeredItemIds: [], requestedItemIds: [], message: '' },
  });
  const { control, formState } = form;
  const proposeTrade = useApiMutation(tradeEndpoints.propose, {
    onSuccess: (trade) => navigation.dispatch(StackActions.replace('Trade', { tradeId: trade.id })),
  });
  const sendOffer = createSubmitHandler(form, (body) => proposeTrade.mutateAsync({ body }));
  useDiscardGuard(formState.isDirty);

  const footer = (
    <>
      <Text variant="caption" color="muted">
        {describeTradeTerms(ownerHandle)}
      </Text>
      <SubmitButton control={control} label="Send offer" onPress={sendOffer} />
    </>
  );
  return (
    <Screen title={`Trade with ${ownerHandle}`} footer={footer}>
      <OfferSideField control={control} name="requestedItemIds" slug={slug} />
      <OfferSideField control={control} name="offeredItemIds" slug={null} />
      <FormTextField control={control} name="message" label="Message (optional)" multiline />
      <OwnAddressPanel />
    </Screen>
  );
}

/** Why the form does not show yet. */
function OfferPlaceholder({ query }: { query: QueryStatus }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  if (isNotAvailableError(query.error)) return <NotAvailable />;
  if (!user) return <SignInPrompt title="Sign in to propose a trade." />;
  if (user.vip) return <QueryPlaceholder query={query} />;
  return (
    <EmptyState
      icon={Crown}
      title="Trading is for VIP members."
      action={{ label: 'See VIP plans', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}

export function ProposeTradeScreen({ route }: StaticScreenProps<{ slug: string }>): ReactNode {
  const { slug } = route.params;
  const user = useUser();
  const query = useApiQuery(sharingEndpoints.getSharedCollection, { params: { slug } });
  if (user?.vip && query.data)
    return <OfferForm key={slug} slug={slug} ownerHandle={query.data.owner.handle} />;
  return (
    <Screen title="Propose trade">
      <OfferPlaceholder query={query} />
    </Screen>
  );
}
