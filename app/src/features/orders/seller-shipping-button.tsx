import { canApplyAction, isParcelShippable } from '@lca/contract/order-transitions';
import type { OrderDetail } from '@lca/contract/orders';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { BreakHoldNotice } from './order-notices';
import { CorrectTrackingSheet, ShipParcelSheet } from './tracking-sheets';

/** Ships the order's parcel, or corrects its tracking, whichever the viewer may do now. */
export function SellerShippingButton({ order }: { order: OrderDetail }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'ship' | 'correct' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {canApplyAction(order, 'ship', order.viewer) && isParcelShippable(order.parcel) && (
        <Button icon={Truck} label="Add tracking and ship" onPress={() => setOpenSheet('ship')} />
      )}
      {order.viewer === 'seller' && order.status === 'paid' && <BreakHoldNotice parcel={order.parcel} />}
      {canApplyAction(order, 'correct_tracking', order.viewer) && (
        <Button variant="secondary" label="Correct tracking" onPress={() => setOpenSheet('correct')} />
      )}
      {openSheet === 'ship' && (
        <ShipParcelSheet parcel={order.parcel} onClose={closeSheet} onShipped={closeSheet} />
      )}
      {openSheet === 'correct' && <CorrectTrackingSheet parcel={order.parcel} onClose={closeSheet} />}
    </>
  );
}
