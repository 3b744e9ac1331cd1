import { socialEndpoints } from '@lca/contract/social';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { UnblockButton } from '../../features/social/block-buttons';
import { USER_ROW_HEIGHT, UserRow } from '../../features/social/user-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState, SignInPrompt } from '../../ui/states';

export function BlockedUsersScreen(): ReactNode {
  const query = useApiPages(socialEndpoints.listBlockedUsers, { query: {} });
  return (
    <Screen holdsList title="Blocked">
      {useUser() ? (
        <PagedList
          query={query}
          renderItem={(user) => <UserRow user={user} trailing={<UnblockButton user={user} />} />}
          estimatedItemSize={USER_ROW_HEIGHT}
          empty={
            <EmptyState
              icon={Ban}
              title="You haven't blocked anyone"
              message="You can block someone from their profile."
            />
          }
        />
      ) : (
        <SignInPrompt title="Sign in to see who you've blocked." />
      )}
    </Screen>
  );
}
