import { CATEGORY_OPTIONS } from '@lca/contract/categories';
import type { ShowListQuery } from '@lca/contract/shows';
import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';
import { useUser } from '../api/runtime';
import { InboxButton } from '../features/alerts/inbox-button';
import { LiveShowSkeleton, LiveShowTile, ShowRow } from '../features/shows/show-tiles';
import { useShows } from '../features/shows/use-shows';
import { FollowButton } from '../features/social/follow-button';
import { UserRow } from '../features/social/user-row';
import { Button } from '../ui/button';
import { ChipGroup, type Option } from '../ui/chips';
import { Column } from '../ui/layout';
import { PagedList } from '../ui/paged-list';
import { Screen } from '../ui/screen';
import { EmptyState, SignInPrompt } from '../ui/states';
import { Heading } from '../ui/text';

type ShowFilter = Pick<ShowListQuery, 'category' | 'hosts'>;

const MAX_SUGGESTED_HOSTS = 5;
const NO_FILTER: ShowFilter = {};
const FILTER_OPTIONS: Option<ShowFilter>[] = [
  { value: NO_FILTER, label: 'All' },
  { value: { hosts: 'followed' }, label: 'Following' },
  ...CATEGORY_OPTIONS.map(({ value, label }) => ({ value: { category: value }, label })),
];

function UpcomingShows({ filter }: { filter: ShowFilter }): ReactNode {
  const { data: shows = [], hasNextPage, fetchNextPage } = useShows({ status: 'scheduled', ...filter });
  if (shows.length === 0) return null;
  return (
    <Column gap={4} style={{ marginTop: 20 }}>
      <Heading>Upcoming</Heading>
      <Column>
        {shows.map((show) => (
          <ShowRow key={show.id} show={show} trailing={<FollowButton userId={show.hostId} />} />
        ))}
      </Column>
      {hasNextPage && <Button variant="plain" label="Show more" onPress={() => void fetchNextPage()} />}
    </Column>
  );
}

/** Gives a new user someone to follow while nobody is live. */
function RecentHosts(): ReactNode {
  const { data: shows = [] } = useShows({ status: 'ended' });
  const user = useUser();
  const hostsById = new Map(
    shows.filter((show) => show.hostId !== user?.id).map((show) => [show.hostId, show.host]),
  );
  if (hostsById.size === 0) return null;
  return (
    <Column>
      <Heading>Breakers to follow</Heading>
      {[...hostsById.values()].slice(0, MAX_SUGGESTED_HOSTS).map((host) => (
        <UserRow key={host.id} user={host} trailing={<FollowButton userId={host.id} />} />
      ))}
    </Column>
  );
}

function NoLiveShows({
  filter,
  onClearFilter,
}: {
  filter: ShowFilter;
  onClearFilter: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  if (filter.hosts && !user) return <SignInPrompt title="Sign in to follow breakers." />;
  if (filter !== NO_FILTER) {
    return (
      <EmptyState
        icon={Radio}
        title={filter.hosts ? 'No one you follow is live.' : 'No one is live in this category.'}
        action={{ label: 'See all shows', onPress: onClearFilter }}
      />
    );
  }
  return (
    <Column>
      <EmptyState
        icon={Radio}
        title="No one is live — follow breakers to get alerts."
        action={{ label: 'Start your own show', onPress: () => navigation.navigate('GoLive') }}
      />
      <RecentHosts />
    </Column>
  );
}

export function HomeScreen(): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <Screen
      isTab
      holdsList
      isFullWidth
      title="Live now"
      actions={<InboxButton />}
      toolbar={
        <ChipGroup label="Filter shows" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      }
    >
      <PagedList
        query={useShows({ status: 'live', ...filter })}
        renderItem={(show) => <LiveShowTile show={show} />}
        estimatedItemSize={290}
        minColumnWidth={220}
        skeleton={<LiveShowSkeleton />}
        empty={<NoLiveShows filter={filter} onClearFilter={() => setFilter(NO_FILTER)} />}
        footer={<UpcomingShows filter={filter} />}
      />
    </Screen>
  );
}
