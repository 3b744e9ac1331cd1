import { listingEndpoints } from '@lca/contract/listings';
import type { StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { toFormValues } from '../../features/listings/listing-form-values';
import { isEditable } from '../../features/listings/seller-actions';
import { Screen, useGoBack } from '../../ui/screen';
import { EmptyState, QueryView } from '../../ui/states';
import { ListingForm } from './listing-form';

const TITLE = 'Edit listing';

export function EditListingScreen({ route }: StaticScreenProps<{ listingId: string }>): ReactNode {
  const { api } = useRuntime();
  const goBack = useGoBack();
  const user = useUser();
  const params = { id: route.params.listingId };
  const query = useApiQuery(listingEndpoints.getListing, { params });
  const listing = query.data;

  if (!listing || listing.sellerId !== user?.id || !isEditable(listing)) {
    return (
      <Screen title={TITLE}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={Lock}
              title="This listing can't be edited"
              message="Only its seller can edit it, until the first bid or sale."
              action={{ label: 'Go back', onPress: goBack }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <ListingForm
      title={TITLE}
      submitLabel="Save changes"
      initialValues={toFormValues(listing)}
      editedListing={listing}
      saveListing={(body) => api.call(listingEndpoints.updateListing, { params, body })}
      onSaved={goBack}
    />
  );
}
