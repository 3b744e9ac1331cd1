import { listingEndpoints } from '@lca/contract/listings';
import { priceGuideEndpoints } from '@lca/contract/price-guide';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { toFormValues, useRememberedValues } from '../../features/listings/listing-form-values';
import { Screen } from '../../ui/screen';
import { QueryPlaceholder, SignInPrompt } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { getCardValues } from './card-link';
import { ListingForm } from './listing-form';

const TITLE = 'List an item';

/** What the form starts with: an item's card, grade and title, or all but the photos of another listing. */
type Prefill = { cardId?: string; grade?: string; title?: string; likeListingId?: string } | undefined;

export function CreateListingScreen({ route }: StaticScreenProps<Prefill>): ReactNode {
  const { cardId = '', likeListingId = '', grade, title } = route.params ?? {};
  const { api, device } = useRuntime();
  const navigation = useNavigation();
  const user = useUser();
  // One id per form, so that a retry after a lost response publishes once.
  const [listingId] = useState(device.createId);
  const [rememberedValues, rememberValues] = useRememberedValues();
  const cardQuery = useApiQuery(
    priceGuideEndpoints.getCard,
    { params: { id: cardId }, query: {} },
    { enabled: cardId !== '' },
  );
  const templateQuery = useApiQuery(
    listingEndpoints.getListing,
    { params: { id: likeListingId } },
    { enabled: likeListingId !== '' },
  );

  if (!user || !rememberedValues || (cardId && !cardQuery.data) || (likeListingId && !templateQuery.data)) {
    return (
      <Screen title={TITLE}>
        {user ? (
          <QueryPlaceholder query={cardId ? cardQuery : templateQuery} />
        ) : (
          <SignInPrompt title="Sign in to list an item." />
        )}
      </Screen>
    );
  }

  return (
    <ListingForm
      title={TITLE}
      submitLabel="Publish listing"
      initialValues={{
        ...rememberedValues,
        ...(templateQuery.data && {
          ...toFormValues(templateQuery.data),
          photos: [],
          durationDays: rememberedValues.durationDays,
        }),
        ...(cardQuery.data && getCardValues(cardQuery.data)),
        ...(title && { title }),
        ...(grade && { grade }),
      }}
      saveListing={(input) => api.call(listingEndpoints.createListing, { body: { ...input, id: listingId } })}
      onSaved={(listing, values) => {
        rememberValues(values);
        showToast({ title: 'Your listing is live', color: 'green' });
        navigation.dispatch(StackActions.replace('Listing', { listingId: listing.id }));
      }}
    />
  );
}
