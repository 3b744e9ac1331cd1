import { ApiError } from '@lca/contract/errors';
import { orderEndpoints } from '@lca/contract/orders';
import { parcelEndpoints, type Parcel } from '@lca/contract/parcels';
import type { TrackingInput } from '@lca/contract/tracking';
import { useRef, type ReactNode } from 'react';
import { invalidateEndpoints, useApiMutation } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { formatCount } from '../../ui/format';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { ParcelContents } from './parcel-contents';
import { TrackingForm } from './tracking-form';

const ORDER_QUERIES = [orderEndpoints.getOrder, orderEndpoints.listOrders];

function createRepeatedTrackingError(buyerHandle: string): ApiError {
  const message = `You just used this number for ${buyerHandle}'s parcel.`;
  return new ApiError(400, { code: 'invalid_input', message, fields: { tracking: message } });
}

interface TrackingSheetProps {
  parcel: Parcel;
  onClose: () => void;
}

export function ShipParcelSheet({
  parcel,
  onClose,
  onShipped,
}: TrackingSheetProps & { onShipped: () => void }): ReactNode {
  const { api, queryClient } = useRuntime();
  const lastShipment = useRef<{ tracking: string; buyerHandle: string }>(null);

  async function shipParcel(input: TrackingInput): Promise<void> {
    // The next parcel opens by itself, so a label that is scanned twice would ship that one too.
    const previous = lastShipment.current;
    if (previous?.tracking === input.tracking && previous.buyerHandle !== parcel.buyerHandle)
      throw createRepeatedTrackingError(previous.buyerHandle);
    try {
      const orderIds = parcel.orders.map(({ id }) => id);
      await api.call(parcelEndpoints.shipParcel, { params: { id: parcel.id }, body: { ...input, orderIds } });
      lastShipment.current = { tracking: input.tracking, buyerHandle: parcel.buyerHandle };
      showToast({ title: `On its way to ${parcel.buyerHandle}`, color: 'green' });
      onShipped();
    } finally {
      // Also after a refusal, which may mean that the parcel changed. The next parcel does not wait for this.
      void invalidateEndpoints(queryClient, [...ORDER_QUERIES, parcelEndpoints.listParcelsToShip]);
    }
  }

  return (
    <Sheet title={`Ship to ${parcel.buyerHandle}`} onClose={onClose}>
      <TrackingForm
        key={parcel.id}
        parcel={parcel}
        submitLabel={`Ship ${formatCount(parcel.orders.length, 'item')}`}
        onSubmit={shipParcel}
      />
      <ParcelContents parcel={parcel} />
    </Sheet>
  );
}

export function CorrectTrackingSheet({ parcel, onClose }: TrackingSheetProps): ReactNode {
  const mutation = useApiMutation(parcelEndpoints.correctTracking, {
    invalidates: ORDER_QUERIES,
    onSuccess: onClose,
  });
  return (
    <Sheet title="Correct tracking" onClose={onClose}>
      <TrackingForm
        parcel={parcel}
        submitLabel="Save tracking"
        onSubmit={(body) => mutation.mutateAsync({ params: { id: parcel.id }, body })}
      />
    </Sheet>
  );
}
