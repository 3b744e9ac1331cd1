import { listingEndpoints } from '@lca/contract/listings';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useApiPages } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { ListingRow } from '../../features/listings/listing-tiles';
import { EndOrRelistButton } from '../../features/listings/seller-actions';
import { IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState, SignInPrompt } from '../../ui/states';
import { useRouteParams } from '../../ui/use-route-params';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'sold', label: 'Sold' },
  { value: 'ended_unsold', label: 'Unsold' },
  { value: 'removed', label: 'Removed' },
] as const;
const paramsSchema = z.object({ status: z.enum(STATUS_OPTIONS.map(({ value }) => value)).catch('active') });

export function MyListingsScreen(): ReactNode {
  const navigation = useNavigation();
  const [{ status }, setParams] = useRouteParams(paramsSchema);
  const query = useApiPages(listingEndpoints.listMyListings, { query: { status } });
  const createAction = { label: 'List an item', onPress: () => navigation.navigate('CreateListing') };
  return (
    <Screen
      holdsList
      title="My listings"
      actions={<IconButton icon={Plus} {...createAction} />}
      toolbar={
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => setParams({ status: value })}
        />
      }
    >
      {useUser() ? (
        <PagedList
          query={query}
          renderItem={(listing) => (
            <ListingRow listing={listing} trailing={<EndOrRelistButton isCompact listing={listing} />} />
          )}
          estimatedItemSize={81}
          empty={<EmptyState icon={Tag} title="No listings here" action={createAction} />}
        />
      ) : (
        <SignInPrompt title="Sign in to see your listings." />
      )}
    </Screen>
  );
}
