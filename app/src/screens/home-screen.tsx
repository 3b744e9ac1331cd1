import { CATEGORY_OPTIONS, categorySchema } from '@lca/contract/categories';
import type { ShowListQuery } from '@lca/contract/shows';
import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useUser } from '../api/runtime';
import { InboxButton } from '../features/alerts/inbox-button';
import { LiveShowSkeleton, LiveShowTile, ShowRow } from '../features/shows/show-tiles';
import { useShows } from '../features/shows/use-shows';
import { FollowButton } from '../features/social/follow-button';
import { UserRow } from '../features/social/user-row';
import { ChipGroup } from '../ui/chips';
import { Column } from '../ui/layout';
import { NextPageButton } from '../ui/next-page-button';
import { PagedList } from '../ui/paged-list';
import { Screen } from '../ui/screen';
import { EmptyState, SignInPrompt } from '../ui/states';
import { Heading } from '../ui/text';
import { useRouteParams } from '../ui/use-route-params';

type ShowFilter = Pick<ShowListQuery, 'category' | 'hosts'>;

const MAX_SUGGESTED_HOSTS = 5;
const FILTER_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'following' as const, label: 'Following' },
  ...CATEGORY_OPTIONS,
];
const paramsSchema = z.object({
  filter: z.literal('following').or(categorySchema).optional().catch(undefined),
});

function UpcomingShows({ filter }: { filter: ShowFilter }): ReactNode {
  const query = useShows({ status: 'scheduled', ...filter });
  const shows = query.data ?? [];
  if (shows.length === 0) return null;
  return (
    <Column gap={4} style={{ marginTop: 20 }}>
      <Heading>Upcoming</Heading>
      <Column>
        {shows.map((show) => (
          <ShowRow key={show.id} show={show} trailing={<FollowButton userId={show.hostId} />} />
        ))}
      </Column>
      <NextPageButton query={query} />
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
  if (filter.hosts ?? filter.category) {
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
  const [params, setParams] = useRouteParams(paramsSchema);
  const filter: ShowFilter =
    params.filter === 'following' ? { hosts: 'followed' } : { category: params.filter };
  return (
    <Screen
      isTab
      holdsList
      isFullWidth
      title="Live now"
      actions={<InboxButton />}
      toolbar={
        <ChipGroup
          label="Filter shows"
          options={FILTER_OPTIONS}
          value={params.filter}
          onChange={(value) => setParams({ filter: value })}
        />
      }
    >
      <PagedList
        query={useShows({ status: 'live', ...filter })}
        renderItem={(show) => <LiveShowTile show={show} />}
        estimatedItemSize={290}
        minColumnWidth={220}
        skeleton={<LiveShowSkeleton />}
        empty={<NoLiveShows filter={filter} onClearFilter={() => setParams({ filter: undefined })} />}
        footer={<UpcomingShows filter={filter} />}
      />
    </Screen>
  );
}
