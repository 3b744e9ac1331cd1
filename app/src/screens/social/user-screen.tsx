import { socialEndpoints, type Profile } from '@lca/contract/social';
import type { StaticScreenProps } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { ListingStrip } from '../../features/listings/listing-strip';
import { HostedShows } from '../../features/shows/hosted-shows';
import { BlockButton, UnblockButton } from '../../features/social/block-buttons';
import { FollowButton } from '../../features/social/follow-button';
import { FollowCounts, ProfileHeader } from '../../features/social/profile-header';
import { useBlockedUserIds } from '../../features/social/use-relations';
import { SharedCollectionLink } from '../../features/trades/shared-collection-link';
import { Row } from '../../ui/layout';
import { Avatar } from '../../ui/photo';
import { ReportButton } from '../../ui/report-button';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryView } from '../../ui/states';

function ProfileActivity({ profile }: { profile: Profile }): ReactNode {
  return (
    <>
      <Row wrap gap={8} justify="space-between">
        <FollowCounts profile={profile} />
        <FollowButton userId={profile.id} />
      </Row>
      <SharedCollectionLink userId={profile.id} />
      <HostedShows title="Shows" hostId={profile.id} />
      <ListingStrip sellerId={profile.id} />
    </>
  );
}

export function UserScreen({ route }: StaticScreenProps<{ handle: string }>): ReactNode {
  const user = useUser();
  const blockedUserIds = useBlockedUserIds();
  const query = useApiQuery(socialEndpoints.getProfile, { params: { handle: route.params.handle } });
  const actions = query.data && query.data.id !== user?.id && (
    <>
      <ReportButton targetType="user" targetId={query.data.id} />
      {user && !blockedUserIds.has(query.data.id) && <BlockButton user={query.data} />}
    </>
  );

  return (
    <Screen title="Profile" actions={actions}>
      <QueryView query={query}>
        {(profile) => (
          <>
            <ProfileHeader
              user={profile}
              avatar={<Avatar handle={profile.handle} url={profile.avatarUrl} size={72} />}
            />
            {blockedUserIds.has(profile.id) ? (
              <EmptyState icon={Ban} title={`You blocked ${profile.handle}`}>
                <UnblockButton user={profile} />
              </EmptyState>
            ) : (
              <ProfileActivity profile={profile} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
