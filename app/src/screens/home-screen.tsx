import { CATEGORY_OPTIONS, type Category } from '@lca/contract/categories';
import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';
import { LiveShowSkeleton, LiveShowTile, ShowRow } from '../features/shows/show-tiles';
import { useShows } from '../features/shows/use-shows';
import { Button } from '../ui/button';
import { ChipGroup } from '../ui/chips';
import { Column } from '../ui/layout';
import { PagedList } from '../ui/paged-list';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { Heading } from '../ui/text';

const FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...CATEGORY_OPTIONS];

function UpcomingShows({ category }: { category: Category | undefined }): ReactNode {
  const { data: shows = [], hasNextPage, fetchNextPage } = useShows({ status: 'scheduled', category });
  if (shows.length === 0) return null;
  return (
    <Column gap={4} style={{ marginTop: 20 }}>
      <Heading>Upcoming</Heading>
      <Column>
        {shows.map((show) => (
          <ShowRow key={show.id} show={show} />
        ))}
      </Column>
      {hasNextPage && <Button variant="plain" label="Show more" onPress={() => void fetchNextPage()} />}
    </Column>
  );
}

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const [category, setCategory] = useState<Category>();
  return (
    <Screen
      isTab
      holdsList
      isFullWidth
      title="Live now"
      toolbar={
        <ChipGroup label="Category" options={FILTER_OPTIONS} value={category} onChange={setCategory} />
      }
    >
      <PagedList
        query={useShows({ status: 'live', category })}
        renderItem={(show) => <LiveShowTile show={show} />}
        estimatedItemSize={290}
        minColumnWidth={220}
        skeleton={<LiveShowSkeleton />}
        empty={
          <EmptyState
            icon={Radio}
            title="No one is live — follow breakers to get alerts."
            action={{ label: 'Start your own show', onPress: () => navigation.navigate('GoLive') }}
          />
        }
        footer={<UpcomingShows category={category} />}
      />
    </Screen>
  );
}
