import { sharingEndpoints } from '@lca/contract/sharing';
import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { ListRow } from '../../ui/list-row';

/** Renders nothing unless the user shows a shared collection on their profile. */
export function SharedCollectionLink({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const slug = useApiQuery(sharingEndpoints.getProfileShare, { params: { id: userId } }).data?.slug;
  if (!slug) return null;
  return (
    <ListRow
      icon={Layers}
      title="Shared collection"
      onPress={() => navigation.navigate('SharedCollection', { slug })}
    />
  );
}
