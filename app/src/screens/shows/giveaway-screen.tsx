import { giveawayEndpoints } from '@lca/contract/giveaways';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { AddressForm } from '../../features/checkout-setup/address-form';
import { useCheckoutSetup } from '../../features/checkout-setup/use-checkout-setup';
import { GiveawayDetails } from '../../features/giveaways/giveaway-details';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';
import { QueryView, Skeleton, SkeletonRows } from '../../ui/states';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

function PrizeDelivery(): ReactNode {
  return (
    <QueryView query={useCheckoutSetup()} skeleton={<Skeleton height={40} />}>
      {({ address }) =>
        address ? (
          <Text>Your prize ships free. You can track it in your orders.</Text>
        ) : (
          <>
            <Text variant="label">Where should the host send your prize?</Text>
            <AddressForm
              address={null}
              onSaved={() => showToast({ title: 'Address saved', color: 'green' })}
            />
          </>
        )
      }
    </QueryView>
  );
}

export function GiveawayScreen({ route }: StaticScreenProps<{ giveawayId: string }>): ReactNode {
  const query = useApiQuery(giveawayEndpoints.getGiveaway, { params: { id: route.params.giveawayId } });
  return (
    <SheetScreen title="Giveaway" onClose={useGoBack()}>
      <QueryView query={query} skeleton={<SkeletonRows count={3} />}>
        {(giveaway) => (
          <GiveawayDetails key={giveaway.id} fetchedGiveaway={giveaway} prizeDelivery={<PrizeDelivery />} />
        )}
      </QueryView>
    </SheetScreen>
  );
}
