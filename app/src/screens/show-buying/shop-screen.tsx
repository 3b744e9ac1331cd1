import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BuyNowList } from '../../features/listings/buy-now-list';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';

/** A host's Buy Now listings, over the room. */
export function ShopScreen({ route }: StaticScreenProps<{ sellerId: string }>): ReactNode {
  return (
    <SheetScreen holdsList title="Shop" onClose={useGoBack()}>
      <BuyNowList sellerId={route.params.sellerId} />
    </SheetScreen>
  );
}
