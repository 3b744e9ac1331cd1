import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { ShowRow } from '../../features/shows/show-tiles';
import { useShows } from '../../features/shows/use-shows';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState, SignInPrompt } from '../../ui/states';

function PastShows({ hostId }: { hostId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useShows({ status: 'ended', hostId })}
      renderItem={(show) => <ShowRow show={show} />}
      estimatedItemSize={93}
      empty={
        <EmptyState
          icon={Radio}
          title="No past shows yet"
          message="Each show's totals, sales and unsold lots are kept here."
          action={{ label: 'Go live', onPress: () => navigation.navigate('GoLive') }}
        />
      }
    />
  );
}

export function PastShowsScreen(): ReactNode {
  const user = useUser();
  return (
    <Screen holdsList title="Past shows">
      {user ? <PastShows hostId={user.id} /> : <SignInPrompt title="Sign in to see your shows." />}
    </Screen>
  );
}
