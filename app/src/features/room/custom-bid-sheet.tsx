import type { Lot } from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { ChipGroup, type Option } from '../../ui/chips';
import { Sheet } from '../../ui/sheet';
import { LotBidForm } from './lot-bid-form';
import { LotProgressBar } from './lot-timer';
import type { BidKind } from './typed-bid';

const KIND_OPTIONS: Option<BidKind>[] = [
  { value: 'exact', label: 'Exact bid' },
  { value: 'maximum', label: 'Max bid' },
];

interface CustomBidSheetProps {
  lot: Lot;
  /** A leader can only raise their maximum. */
  isLeader: boolean;
  onClose: () => void;
}

export function CustomBidSheet({ lot, isLeader, onClose }: CustomBidSheetProps): ReactNode {
  // Being outbid while typing must not turn a maximum into an exact bid.
  const [kind, setKind] = useState<BidKind>(isLeader ? 'maximum' : 'exact');
  return (
    <Sheet title={lot.title} onClose={onClose}>
      <LotProgressBar lot={lot} />
      {!isLeader && (
        <ChipGroup wrap label="Kind of bid" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      )}
      <LotBidForm autoFocus lot={lot} kind={isLeader ? 'maximum' : kind} onPlaced={onClose} />
    </Sheet>
  );
}
