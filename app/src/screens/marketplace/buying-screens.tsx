import type { MyBid } from '@lca/contract/bid-history';
import { listingEndpoints, type ListingSummary } from '@lca/contract/listings';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { ListingRow, MyBidBadge } from '../../features/listings/listing-tiles';
import { ChipGroup } from '../../ui/chips';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState, SignInPrompt } from '../../ui/states';
import { useOpenTab } from '../../ui/use-open-tab';

const REFETCH_INTERVAL_MS = 5000;

/** By route name. */
const LISTS = {
  WatchList: {
    title: 'Watch list',
    endpoint: listingEndpoints.listWatchedListings,
    icon: Heart,
    emptyTitle: 'Tap Watch on a listing to keep it here.',
  },
  MyBids: {
    title: 'My bids',
    endpoint: listingEndpoints.listMyBids,
    icon: Gavel,
    emptyTitle: "You haven't bid on a listing yet.",
  },
};
const LIST_OPTIONS = Object.entries(LISTS).map(([value, { title }]) => ({ value, label: title }));

function renderRow(listing: ListingSummary & { myBid?: MyBid }): ReactElement {
  return <ListingRow listing={listing} value={listing.myBid && <MyBidBadge myBid={listing.myBid} />} />;
}

function BuyingScreen({ routeName }: { routeName: keyof typeof LISTS }): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { title, endpoint, icon, emptyTitle } = LISTS[routeName];
  const query = useApiPages(
    endpoint,
    { query: {} },
    { enabled: useIsFocused(), refetchInterval: REFETCH_INTERVAL_MS },
  );
  const browseAction = {
    label: 'Browse the Marketplace',
    onPress: () => openTab('Marketplace'),
  };
  return (
    <Screen
      holdsList
      title={title}
      toolbar={
        <ChipGroup
          label="List"
          options={LIST_OPTIONS}
          value={routeName}
          onChange={(name) => navigation.dispatch(StackActions.replace(name))}
        />
      }
    >
      {useUser() ? (
        <PagedList
          query={query}
          renderItem={renderRow}
          estimatedItemSize={81}
          empty={<EmptyState icon={icon} title={emptyTitle} action={browseAction} />}
        />
      ) : (
        <SignInPrompt title="Sign in to watch listings and follow your bids." />
      )}
    </Screen>
  );
}

export function WatchListScreen(): ReactNode {
  return <BuyingScreen routeName="WatchList" />;
}

export function MyBidsScreen(): ReactNode {
  return <BuyingScreen routeName="MyBids" />;
}
