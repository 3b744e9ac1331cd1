import { formatAddressLines } from '@lca/contract/checkout-setup';
import { useState, type ReactNode } from 'react';
import { AddressForm } from '../../features/checkout-setup/address-form';
import { useCheckoutSetup } from '../../features/checkout-setup/use-checkout-setup';
import { Button } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { QueryView, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';

/** The address that the other side of an accepted trade sees. A trade needs no card. */
export function OwnAddressPanel(): ReactNode {
  const query = useCheckoutSetup();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <QueryView query={query} skeleton={<Skeleton height={76} />}>
      {({ address }) => (
        <Panel>
          <Row gap={12}>
            <Column grow gap={2}>
              <Text variant="captionStrong" color="muted">
                Your address
              </Text>
              <Text>{address ? formatAddressLines(address).join(', ') : 'You need one to trade.'}</Text>
            </Column>
            <Button
              isCompact
              variant={address ? 'secondary' : 'light'}
              label={address ? 'Change' : 'Add address'}
              onPress={() => setIsEditing(true)}
            />
          </Row>
          {isEditing && (
            <Sheet title="Shipping address" onClose={closeSheet}>
              <AddressForm address={address} onSaved={closeSheet} />
            </Sheet>
          )}
        </Panel>
      )}
    </QueryView>
  );
}
