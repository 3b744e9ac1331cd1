import { giveawayEndpoints, type Giveaway, type ViewerGiveaway } from '@lca/contract/giveaways';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState, type ReactNode } from 'react';
import { useApiPages, useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { Button } from '../../ui/button';
import { DrawCheck, DrawValue } from '../../ui/draw-check';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { NextPageButton } from '../../ui/next-page-button';
import { QueryView, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { GiveawayAction } from './giveaway-action';
import { GiveawayRules } from './giveaway-rules';
import { formatGiveawayStatus } from './giveaway-text';
import { useLiveGiveaway } from './use-giveaways';

/** The entry list can be large, so it is fetched only on request. */
function GiveawayCheck({
  giveawayId,
  winningEntryId,
}: {
  giveawayId: string;
  winningEntryId: string;
}): ReactNode {
  const [isRequested, setIsRequested] = useState(false);
  const announcedIds = useMemo(() => [winningEntryId], [winningEntryId]);
  const query = useApiQuery(
    giveawayEndpoints.getDrawRecord,
    { params: { id: giveawayId } },
    { enabled: isRequested, staleTime: Infinity },
  );
  if (!isRequested)
    return (
      <Button
        variant="secondary"
        icon={ShieldCheck}
        label="Check this draw"
        onPress={() => setIsRequested(true)}
      />
    );
  return (
    <QueryView query={query} skeleton={<Skeleton height={240} />}>
      {(record) => <DrawCheck drawId={giveawayId} record={record} announcedIds={announcedIds} />}
    </QueryView>
  );
}

function OtherGiveaways({ giveaway }: { giveaway: Giveaway }): ReactNode {
  const navigation = useNavigation();
  const userId = useUser()?.id;
  const query = useApiPages(giveawayEndpoints.listGiveaways, {
    params: { id: giveaway.showId },
    query: { limit: 10 },
  });
  const others = query.data?.filter(({ id }) => id !== giveaway.id) ?? [];
  if (others.length === 0) return null;
  return (
    <Column>
      <Text variant="label" role="heading">
        Other giveaways in this show
      </Text>
      {others.map((other) => (
        <ListRow
          key={other.id}
          title={other.prize}
          subtitle={formatGiveawayStatus(other, userId)}
          onPress={() => navigation.navigate('Giveaway', { giveawayId: other.id })}
        />
      ))}
      <NextPageButton query={query} />
    </Column>
  );
}

interface GiveawayDetailsProps {
  fetchedGiveaway: ViewerGiveaway;
  /** Rendered for the winner only. */
  prizeDelivery: ReactNode;
}

export function GiveawayDetails({ fetchedGiveaway, prizeDelivery }: GiveawayDetailsProps): ReactNode {
  const giveaway = useLiveGiveaway(fetchedGiveaway);
  const userId = useUser()?.id;
  const isWinner = giveaway.winnerId === userId;
  return (
    <>
      <Row gap={12}>
        <Column grow>
          <Text variant="heading">{giveaway.prize}</Text>
          <Text isNumeric color={isWinner ? 'green' : 'muted'}>
            {formatGiveawayStatus(giveaway, userId)}
          </Text>
        </Column>
        <GiveawayAction giveaway={giveaway} />
      </Row>
      {isWinner && prizeDelivery}
      {giveaway.winningEntryId !== null && (
        <GiveawayCheck giveawayId={giveaway.id} winningEntryId={giveaway.winningEntryId} />
      )}
      <GiveawayRules eligibility={giveaway.eligibility} />
      <DrawValue label="Hash of the draw's seed, published when entries opened" value={giveaway.seedHash} />
      <OtherGiveaways giveaway={giveaway} />
    </>
  );
}
