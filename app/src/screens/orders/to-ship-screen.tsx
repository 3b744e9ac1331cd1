import { idSchema } from '@lca/contract/common';
import { isParcelShippable } from '@lca/contract/order-transitions';
import type { Parcel } from '@lca/contract/parcels';
import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useUser } from '../../api/runtime';
import { PrintAllSlipsButton } from '../../features/orders/document-buttons';
import { ParcelCard } from '../../features/orders/parcel-card';
import { ShipParcelSheet } from '../../features/orders/tracking-sheets';
import { useParcelsToShip, useParcelCounts } from '../../features/orders/use-orders';
import { ChipGroup, MAX_CHIP_TITLE_LENGTH } from '../../ui/chips';
import { formatDayAndTime, truncateText } from '../../ui/format';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField, searchParamSchema } from '../../ui/search-field';
import { EmptyState, SignInPrompt } from '../../ui/states';
import { useIsWide } from '../../ui/theme';
import { useRouteParams } from '../../ui/use-route-params';

const paramsSchema = z.object({ q: searchParamSchema, showId: idSchema.optional().catch(undefined) });

function findNextShippableParcel(parcels: Parcel[], current: Parcel): Parcel | undefined {
  return parcels.slice(parcels.indexOf(current) + 1).find(isParcelShippable);
}

interface ShowFilterProps {
  showId: string | undefined;
  onChange: (showId: string | undefined) => void;
}

function ShowFilter({ showId, onChange }: ShowFilterProps): ReactNode {
  const isWide = useIsWide();
  const counts = useParcelCounts().data;
  if (!counts || counts.parcelCount === 0) return null;
  const options = [
    { value: undefined, label: `All · ${counts.parcelCount}` },
    ...counts.shows.map(({ id, title, scheduledAt, parcelCount }) => ({
      value: id,
      label: `${truncateText(title, MAX_CHIP_TITLE_LENGTH)}, ${formatDayAndTime(scheduledAt)} · ${parcelCount}`,
    })),
  ];
  return <ChipGroup wrap={isWide} label="Show" options={options} value={showId} onChange={onChange} />;
}

export function ToShipScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const [{ q: searchText, showId }, setParams] = useRouteParams(paramsSchema);
  const [selectedParcelId, setSelectedParcelId] = useState<string>();
  const query = useParcelsToShip(showId, searchText);
  if (!user)
    return (
      <Screen title="To ship">
        <SignInPrompt title="Sign in to ship your sales." />
      </Screen>
    );

  const parcels = query.data ?? [];
  const selectedParcel = parcels.find(({ id }) => id === selectedParcelId);
  const salesAction = {
    label: 'See your sales',
    onPress: () => navigation.navigate('Orders', { side: 'sales' }, { pop: true }),
  };
  const toolbar = (
    <>
      <SearchField
        placeholder="Buyer's handle or name"
        value={searchText}
        onSearch={(q) => setParams({ q })}
      />
      <ShowFilter showId={showId} onChange={(value) => setParams({ showId: value })} />
    </>
  );

  return (
    <Screen
      holdsList
      title="To ship"
      toolbar={toolbar}
      footer={parcels.some(isParcelShippable) && searchText === '' && <PrintAllSlipsButton showId={showId} />}
    >
      <PagedList
        query={query}
        renderItem={(parcel) => <ParcelCard parcel={parcel} onShip={() => setSelectedParcelId(parcel.id)} />}
        estimatedItemSize={220}
        empty={
          searchText ? (
            <EmptyState
              icon={Search}
              title="No parcels for that buyer"
              message="Try part of their handle or name."
            />
          ) : (
            <EmptyState icon={PackageCheck} title="Nothing to ship" action={salesAction} />
          )
        }
      />
      {selectedParcel && (
        <ShipParcelSheet
          parcel={selectedParcel}
          onClose={() => setSelectedParcelId(undefined)}
          onShipped={() => setSelectedParcelId(findNextShippableParcel(parcels, selectedParcel)?.id)}
        />
      )}
    </Screen>
  );
}
