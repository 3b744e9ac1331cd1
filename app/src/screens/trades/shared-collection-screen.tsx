import { sharingEndpoints } from '@lca/contract/sharing';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useApiPages, useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { ItemSummary } from '../../features/trades/item-summary';
import { isNotAvailableError, NotAvailable } from '../../features/trades/not-available';
import { SharedCollectionHeader } from '../../features/trades/shared-collection-header';
import { Button } from '../../ui/button';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField, searchParamSchema } from '../../ui/search-field';
import { EmptyState, QueryView, Skeleton } from '../../ui/states';
import { useRouteParams } from '../../ui/use-route-params';

const paramsSchema = z.object({ q: searchParamSchema });

function ProposeTradeButton({ slug }: { slug: string }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  function startOffer(): void {
    if (!user) navigation.navigate('SignIn');
    else if (!user.vip) navigation.navigate('Paywall');
    else navigation.navigate('ProposeTrade', { slug });
  }
  return <Button icon={ArrowLeftRight} label="Propose trade" onPress={startOffer} />;
}

export function SharedCollectionScreen({ route }: StaticScreenProps<{ slug: string }>): ReactNode {
  const { slug } = route.params;
  const user = useUser();
  const [{ q: searchText }, setParams] = useRouteParams(paramsSchema);
  const collection = useApiQuery(sharingEndpoints.getSharedCollection, { params: { slug } });
  const items = useApiPages(
    sharingEndpoints.listSharedItems,
    { params: { slug }, query: { q: searchText } },
    { keepPrevious: true },
  );

  // Checked before the data, which stays cached after the link has closed.
  if (isNotAvailableError(collection.error) || isNotAvailableError(items.error)) {
    return (
      <Screen title="Shared collection">
        <NotAvailable />
      </Screen>
    );
  }

  const header = items.data && (
    <QueryView query={collection} skeleton={<Skeleton height={135} />}>
      {(data) => <SharedCollectionHeader collection={data} />}
    </QueryView>
  );
  const isVisitor = collection.data !== undefined && collection.data.owner.id !== user?.id;
  return (
    <Screen
      holdsList
      title={collection.data?.title ?? 'Shared collection'}
      toolbar={
        <SearchField
          placeholder="Search this collection"
          value={searchText}
          onSearch={(q) => setParams({ q })}
        />
      }
      footer={isVisitor && <ProposeTradeButton slug={slug} />}
    >
      <PagedList
        query={items}
        header={header}
        renderItem={(item) => <ItemSummary item={item} />}
        estimatedItemSize={76}
        empty={
          <EmptyState icon={Layers} title={searchText ? 'No items match' : 'This collection is empty'} />
        }
      />
    </Screen>
  );
}
