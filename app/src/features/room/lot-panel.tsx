import { formatCents } from '@lca/contract/money';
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
import { useCurrentLot, useRoom, useRoomShow } from './room-store';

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

function LotSummary({ lot, lotCount }: { lot: Lot; lotCount: number }): ReactNode {
  const handle = useUser()?.handle;
  const hasBid = useRoom((state) => lot.id in state.receipts);
  const outbidderHandle =
    hasBid && lot.status === 'open' && lot.leaderHandle !== handle ? lot.leaderHandle : null;
  return (
    <>
      <Row gap={12}>
        <PhotoViewerButton urls={lot.photoUrl ? [lot.photoUrl] : []} name={lot.title}>
          <Thumbnail url={lot.photoUrl} name={lot.title} />
        </PhotoViewerButton>
        <Column grow>
          <Text variant="caption" color="muted">{`Lot ${lot.order} of ${lotCount}`}</Text>
          <Text variant="label" numberOfLines={2}>
            {lot.title}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="title" isNumeric>
            {formatCents(lot.currentCents ?? lot.startCents)}
          </Text>
          <LotCountdown lot={lot} />
        </Column>
      </Row>
      <LotProgressBar lot={lot} />
      <Row gap={8}>
        {outbidderHandle ? (
          <OutbidNotice leaderHandle={outbidderHandle} />
        ) : (
          <Text grow variant="caption" color="muted" numberOfLines={1}>
            {describeLotStatus(lot)}
          </Text>
        )}
        {lot.suddenDeath && <Badge label="Sudden death" color="red" />}
      </Row>
    </>
  );
}

/** The current lot, above the viewer's or the host's controls. */
export function LotPanel({ children }: { children: ReactNode }): ReactNode {
  const lot = useCurrentLot();
  const { lotCount, title } = useRoomShow();
  return (
    <Panel role="region" aria-label="Current lot" padding={12} gap={8}>
      {lot ? (
        <LotSummary lot={lot} lotCount={lotCount} />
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
