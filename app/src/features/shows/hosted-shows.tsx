import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { NextPageButton } from '../../ui/next-page-button';
import { QueryPlaceholder, SkeletonRows } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { ShowRow } from './show-tiles';
import { useShows } from './use-shows';

/** A host's live show, then their scheduled ones. */
export function HostedShows({ title, hostId }: { title: string; hostId: string }): ReactNode {
  const live = useShows({ status: 'live', hostId });
  const scheduled = useShows({ status: 'scheduled', hostId });
  const shows = live.data && scheduled.data && [...live.data, ...scheduled.data];
  return (
    <Column gap={4}>
      <Heading>{title}</Heading>
      {!shows && (
        <QueryPlaceholder query={live.data ? scheduled : live} skeleton={<SkeletonRows count={1} />} />
      )}
      {shows?.length === 0 && <Text color="muted">No shows scheduled.</Text>}
      {shows?.map((show) => (
        <ShowRow key={`${show.id}:${show.status}`} show={show} />
      ))}
      <NextPageButton query={scheduled} />
    </Column>
  );
}
