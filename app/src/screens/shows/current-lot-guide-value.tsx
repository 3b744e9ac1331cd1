import type { ReactNode } from 'react';
import { GuideValue } from '../../features/price-guide/guide-value';
import { useRoom } from '../../features/room/room-store';

export function CurrentLotGuideValue(): ReactNode {
  const lot = useRoom((state) => state.lot);
  return lot && <GuideValue cardId={lot.cardId} grade={lot.grade} />;
}
