import type { Parcel } from '@lca/contract/parcels';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { PrintAllSlipsButton } from '../../features/orders/document-buttons';
import { ParcelCard } from '../../features/orders/parcel-card';
import { ShipParcelSheet } from '../../features/orders/tracking-sheets';
import { useParcelsToShip, useParcelCounts } from '../../features/orders/use-orders';
import { ChipGroup } from '../../ui/chips';
import { formatDayAndTime } from '../../ui/format';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState, SignInPrompt } from '../../ui/states';

function findNextShippableParcel(parcels: Parcel[], current: Parcel): Parcel | undefined {
  return parcels.slice(parcels.indexOf(current) + 1).find((parcel) => parcel.address !== null);
}

function ShowFilter({ showId }: { showId: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const counts = useParcelCounts().data;
  if (!counts || counts.parcelCount === 0) return null;
  const options = [
    { value: undefined, label: `All · ${counts.parcelCount}` },
    ...counts.shows.map(({ id, title, scheduledAt, parcelCount }) => ({
      value: id,
      label: `${title}, ${formatDayAndTime(scheduledAt)} · ${parcelCount}`,
    })),
  ];
  return (
    <ChipGroup
      label="Show"
      options={options}
      value={showId}
      onChange={(value) => navigation.navigate('ToShip', value ? { showId: value } : {})}
    />
  );
}

export function ToShipScreen({ route }: StaticScreenProps<{ showId?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const showId = route.params?.showId;
  const [searchText, setSearchText] = useState('');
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
      <SearchField placeholder="Buyer's handle or name" onSearch={setSearchText} />
      <ShowFilter showId={showId} />
    </>
  );

  return (
    <Screen
      holdsList
      title="To ship"
      toolbar={toolbar}
      footer={parcels.length > 0 && searchText === '' && <PrintAllSlipsButton showId={showId} />}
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
