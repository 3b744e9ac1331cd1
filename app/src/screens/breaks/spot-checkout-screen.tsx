import { breakEndpoints, formatSpotName, type Board, type Spot } from '@lca/contract/breaks';
import type { PurchaseInput } from '@lca/contract/listings';
import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { useDrawReceipt } from '../../api/use-draw-receipt';
import { FORMAT_LABELS } from '../../features/breaks/break-text';
import { useLiveBoard } from '../../features/breaks/use-breaks';
import { BuyNowForm } from '../../features/listings/buy-now-form';
import { ListRow } from '../../ui/list-row';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';
import { EmptyState, QueryView, SignInPrompt, SkeletonRows } from '../../ui/states';
import { Text } from '../../ui/text';
import { CheckoutSetupGate } from '../checkout-setup-gate';

const SKELETON = <SkeletonRows count={2} />;

function QuotedForm({ board, spot }: { board: Board; spot: Spot }): ReactNode {
  const { api, device } = useRuntime();
  const params = { id: spot.id };
  const query = useApiQuery(breakEndpoints.getSpotQuote, { params });
  const [randomValue] = useState(device.createId);
  const [, saveReceipt] = useDrawReceipt(board.id);

  async function purchaseSpot(input: PurchaseInput): Promise<void> {
    await api.call(breakEndpoints.purchaseSpot, { params, body: { ...input, randomValue } });
    saveReceipt({ seedHash: board.seedHash, entry: { id: spot.id, randomValue } });
  }

  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(quote) => (
        <BuyNowForm
          quote={quote}
          isQuoteLoading={query.isFetching}
          sendPurchase={purchaseSpot}
          invalidates={[breakEndpoints.getBoard, breakEndpoints.getSpotQuote]}
        />
      )}
    </QueryView>
  );
}

function SpotCheckout({
  board,
  spotId,
  handle,
}: {
  board: Board;
  spotId: string;
  handle: string;
}): ReactNode {
  const backAction = { label: 'Back to the board', onPress: useGoBack() };
  const spot = board.spots.find(({ id }) => id === spotId);
  if (spot?.ownerHandle === handle)
    return (
      <EmptyState
        icon={Check}
        title={`${formatSpotName(spot)} is yours`}
        message="We'll tell you when you get a hit."
        action={backAction}
      />
    );
  if (!spot || spot.status === 'sold' || board.status !== 'selling')
    return <EmptyState icon={Grid3x3} title="Sorry, this spot is no longer for sale." action={backAction} />;
  return (
    <CheckoutSetupGate
      itemRow={
        <ListRow
          icon={Grid3x3}
          title={formatSpotName(spot)}
          subtitle={`${board.title} · ${FORMAT_LABELS[board.format]}`}
        />
      }
    >
      <Text variant="caption" color="muted">
        You get the cards pulled for this spot, and there may be none. If the break is called off, you get a
        full refund.
      </Text>
      <QuotedForm board={board} spot={spot} />
    </CheckoutSetupGate>
  );
}

export function SpotCheckoutScreen({
  route,
}: StaticScreenProps<{ breakId: string; spotId: string }>): ReactNode {
  const user = useUser();
  const query = useLiveBoard(route.params.breakId);
  return (
    <SheetScreen title="Buy a spot" onClose={useGoBack()}>
      {user ? (
        <QueryView query={query} skeleton={SKELETON}>
          {(board) => <SpotCheckout board={board} spotId={route.params.spotId} handle={user.handle} />}
        </QueryView>
      ) : (
        <SignInPrompt title="Sign in to buy a spot." />
      )}
    </SheetScreen>
  );
}
