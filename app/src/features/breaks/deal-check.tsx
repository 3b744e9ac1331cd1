import { breakEndpoints, sortTeamsForDeal, type Board } from '@lca/contract/breaks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { DrawCheck, DrawValue } from '../../ui/draw-check';
import { QueryView, Skeleton } from '../../ui/states';

function DealCheck({ board: { id, teams, spots } }: { board: Board }): ReactNode {
  const query = useApiQuery(breakEndpoints.getDrawRecord, { params: { id } }, { staleTime: Infinity });
  const announcedIds = useMemo(() => {
    const spotIdsByTeam = new Map(spots.map((spot) => [spot.name, spot.id]));
    return sortTeamsForDeal(teams).map((team) => spotIdsByTeam.get(team) ?? '');
  }, [teams, spots]);
  return (
    <QueryView query={query} skeleton={<Skeleton height={240} />}>
      {(record) => <DrawCheck drawId={id} record={record} announcedIds={announcedIds} />}
    </QueryView>
  );
}

/** What a random break commits to before its deal, and the check of the deal afterwards. */
export function DealDetails({ board }: { board: Board }): ReactNode {
  const [isChecking, setIsChecking] = useState(false);
  if (board.format !== 'random') return null;
  if (isChecking) return <DealCheck board={board} />;
  if (board.spots.every((spot) => spot.name !== null))
    return (
      <Button
        variant="secondary"
        icon={ShieldCheck}
        label="Check this draw"
        onPress={() => setIsChecking(true)}
      />
    );
  return (
    <>
      <DrawValue
        label="Each spot gets one of these, at random, once all are paid for"
        value={board.teams.join(', ')}
      />
      <DrawValue label="Hash of the draw's seed, published before the first sale" value={board.seedHash} />
    </>
  );
}
