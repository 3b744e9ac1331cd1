import { formatCents } from '@lca/contract/money';
import type { OwnBid } from '@lca/contract/show-buying';
import type { Lot } from '@lca/contract/shows';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRuntime, useUser } from '../../api/runtime';
import { Badge } from '../../ui/badge';
import { formatCount } from '../../ui/format';
import { Column, Panel, Row } from '../../ui/layout';
import { Thumbnail } from '../../ui/photo';
import { PhotoViewerButton } from '../../ui/photo-viewer';
import { Text } from '../../ui/text';
import { describeLotStatus } from './lot-status';
import { LotCountdown, LotProgressBar } from './lot-timer';
import { useLiveLot, useRoom, useRoomShow } from './room-store';
import { useOwnBid } from './use-buyer-state';

/** A price longer than "$99,999" is set smaller, to leave room for the title on a narrow phone. */
const MAX_LARGE_PRICE_LENGTH = 7;

function OutbidNotice({ leaderHandle }: { leaderHandle: string }): ReactNode {
  const { playHaptic } = useRuntime().device;
  useEffect(() => {
    playHaptic('warning');
    AccessibilityInfo.announceForAccessibility('You were outbid');
  }, [playHaptic]);
  return (
    <Text grow variant="caption" color="muted" numberOfLines={1}>
      <Text role="alert" variant="captionStrong" color="red">
        You were outbid
      </Text>{' '}
      by {leaderHandle}
    </Text>
  );
}

export function LotPrice({ lot }: { lot: Lot }): ReactNode {
  const { currentCents, startCents } = useLiveLot(lot);
  const price = formatCents(currentCents ?? startCents);
  return (
    <Text variant={price.length > MAX_LARGE_PRICE_LENGTH ? 'heading' : 'title'} isNumeric>
      {price}
    </Text>
  );
}

function LotStatusLine({ lot: openedLot, ownBid }: { lot: Lot; ownBid: OwnBid | undefined }): ReactNode {
  const lot = useLiveLot(openedLot);
  const handle = useUser()?.handle;
  if (lot.status === 'open' && ownBid?.isVoid) {
    return (
      <Text grow role="alert" variant="caption" color="red">
        {"Your bid wasn't counted. Check your limit and card."}
      </Text>
    );
  }
  // The key repeats the announcement when a maximum beats a further bid at once.
  if (lot.status === 'open' && ownBid && lot.leaderHandle && lot.leaderHandle !== handle)
    return <OutbidNotice key={ownBid.maxCents} leaderHandle={lot.leaderHandle} />;
  return (
    <Text grow variant="caption" color="muted" numberOfLines={1}>
      {describeLotStatus(lot)}
    </Text>
  );
}

function LotSummary({
  lot,
  lotCount,
  guideValue,
}: {
  lot: Lot;
  lotCount: number;
  guideValue: ReactNode;
}): ReactNode {
  const ownBid = useOwnBid(lot);
  return (
    <>
      <Row gap={12}>
        <PhotoViewerButton urls={lot.photoUrl ? [lot.photoUrl] : []} name={lot.title}>
          <Thumbnail url={lot.photoUrl} name={lot.title} />
        </PhotoViewerButton>
        <Column grow>
          <Row gap={8} align="flex-end">
            <Column grow>
              <Text variant="caption" color="muted">{`Lot ${lot.order} of ${lotCount}`}</Text>
              <Text variant="label" numberOfLines={2}>
                {lot.title}
              </Text>
            </Column>
            <LotPrice lot={lot} />
          </Row>
          <Row gap={8} align="flex-start">
            <Column grow>{guideValue}</Column>
            <LotCountdown lot={lot} />
          </Row>
        </Column>
      </Row>
      <LotProgressBar lot={lot} />
      <Row gap={8}>
        <LotStatusLine lot={lot} ownBid={ownBid} />
        {lot.suddenDeath && <Badge label="Sudden death" color="red" />}
      </Row>
    </>
  );
}

/** The current lot, above the viewer's or the host's controls. */
export function LotPanel({
  guideValue,
  children,
}: {
  guideValue?: ReactNode;
  children: ReactNode;
}): ReactNode {
  // The lot as it opened. Each part that a bid changes follows the auction by itself.
  const lot = useRoom((state) => state.lot);
  const { lotCount, title } = useRoomShow();
  return (
    <Panel role="region" aria-label="Current lot" padding={12} gap={8}>
      {lot ? (
        <LotSummary lot={lot} lotCount={lotCount} guideValue={guideValue} />
      ) : (
        <Column>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {lotCount > 0 ? `${formatCount(lotCount, 'lot')} in this show` : 'No lots yet'}
          </Text>
        </Column>
      )}
      {children}
    </Panel>
  );
}
