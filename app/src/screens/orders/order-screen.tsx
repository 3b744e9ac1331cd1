import type { OrderDetail } from '@lca/contract/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { OrderHits } from '../../features/breaks/order-hits';
import { AddressForm } from '../../features/checkout-setup/address-form';
import { AddPurchaseButton } from '../../features/collection/add-buttons';
import { PrintSlipButton } from '../../features/orders/document-buttons';
import { OrderActionButton } from '../../features/orders/order-action-button';
import { CancellationNotice, MissingAddressNotice } from '../../features/orders/order-notices';
import { OrderRating } from '../../features/orders/order-rating';
import { OrderHeader, OrderReceipt } from '../../features/orders/order-summary';
import { OrderTimeline } from '../../features/orders/order-timeline';
import { SellerShippingButton } from '../../features/orders/seller-shipping-button';
import { ShipmentPanel } from '../../features/orders/shipment-panel';
import { useOrder } from '../../features/orders/use-orders';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { QueryView, SignInPrompt, Skeleton, SkeletonRows } from '../../ui/states';

const SKELETON = (
  <>
    <SkeletonRows count={1} />
    <Skeleton height={140} />
    <Skeleton height={140} />
  </>
);

function OrderContent({
  order,
  onAddressSaved,
}: {
  order: OrderDetail;
  onAddressSaved: () => void;
}): ReactNode {
  const [isAddingAddress, setIsAddingAddress] = useState(false);
  function handleAddressSaved(): void {
    setIsAddingAddress(false);
    onAddressSaved();
  }
  return (
    <>
      <OrderHeader order={order} />
      <MissingAddressNotice order={order} onAddAddress={() => setIsAddingAddress(true)} />
      <CancellationNotice order={order} />
      <SellerShippingButton order={order} />
      <OrderActionButton order={order} action="deliver" />
      <OrderRating order={order} />
      {order.sourceType === 'spot' ? <OrderHits order={order} /> : <AddPurchaseButton order={order} />}
      <ShipmentPanel order={order} />
      <OrderTimeline order={order} />
      {order.totalCents > 0 && <OrderReceipt order={order} />}
      <OrderActionButton order={order} action="request_cancellation" />
      {order.cancellation !== 'requested' && <OrderActionButton order={order} action="refund" />}
      {isAddingAddress && (
        <Sheet title="Shipping address" onClose={() => setIsAddingAddress(false)}>
          <AddressForm address={null} onSaved={handleAddressSaved} />
        </Sheet>
      )}
    </>
  );
}

export function OrderScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const user = useUser();
  const query = useOrder(route.params.orderId);
  const sellerParcel = query.data?.viewer === 'seller' ? query.data.parcel : null;
  return (
    <Screen
      title="Order"
      actions={
        sellerParcel?.address && sellerParcel.orders.length > 0 && <PrintSlipButton parcel={sellerParcel} />
      }
    >
      {user ? (
        <QueryView query={query} skeleton={SKELETON}>
          {(order) => (
            <OrderContent key={order.id} order={order} onAddressSaved={() => void query.refetch()} />
          )}
        </QueryView>
      ) : (
        <SignInPrompt title="Sign in to see this order." />
      )}
    </Screen>
  );
}
