import { sharingEndpoints, type CollectionShare } from '@lca/contract/sharing';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Column, Panel, Row } from '../../ui/layout';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { showErrorToast, showToast } from '../../ui/toast';

const SHARE_QUERIES = [sharingEndpoints.getShare, sharingEndpoints.getProfileShare];

function LinkButtons({ url }: { url: string }): ReactNode {
  const { copyText, shareLink } = useRuntime().device.documents;
  const copyLink = (): void =>
    void copyText(url).then(() => showToast({ title: 'Link copied' }), showErrorToast);
  return (
    <Row gap={8}>
      <Button
        grow
        variant={shareLink ? 'secondary' : 'primary'}
        icon={Copy}
        label="Copy link"
        onPress={copyLink}
      />
      {shareLink && (
        <Button
          grow
          icon={Share}
          label="Send link"
          onPress={() => void shareLink('My collection', url).catch(showErrorToast)}
        />
      )}
    </Row>
  );
}

function StopSharingButton({ onStop }: { onStop: () => void }): ReactNode {
  const confirm = useConfirm();
  function confirmStop(): void {
    confirm({
      title: 'Stop sharing?',
      message: 'This link stops working for good. If you share again, you get a new one.',
      confirmLabel: 'Turn off link',
      isDestructive: true,
      onConfirm: onStop,
    });
  }
  return <Button variant="danger" label="Stop sharing" onPress={confirmStop} />;
}

export function ShareSheet({ share, onClose }: { share: CollectionShare; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const updateShare = useApiMutation(sharingEndpoints.startSharing, {
    invalidates: SHARE_QUERIES,
    onError: showErrorToast,
  });
  const stopSharing = useApiMutation(sharingEndpoints.stopSharing, {
    invalidates: SHARE_QUERIES,
    onSuccess: onClose,
    onError: showErrorToast,
  });

  function openSharedPage(): void {
    onClose();
    navigation.navigate('SharedCollection', { slug: share.slug });
  }

  function openTrades(): void {
    onClose();
    navigation.navigate('Trades');
  }

  return (
    <Sheet title="Your collection is shared" onClose={onClose}>
      <Text color="muted">
        Anyone with this link can see your items and their guide values. What you paid and your notes stay
        private.
      </Text>
      <Panel padding={12} style={styles.link}>
        <Text selectable variant="caption">
          {share.url}
        </Text>
      </Panel>
      <LinkButtons url={share.url} />
      <Column>
        <SwitchRow
          title="Show on my profile"
          subtitle="Anyone who visits your profile can open it."
          value={updateShare.isPending ? updateShare.variables.body.isOnProfile === true : share.isOnProfile}
          onChange={(isOnProfile) => updateShare.mutate({ body: { isOnProfile } })}
        />
        <ListRow title="See what others see" onPress={openSharedPage} />
        <ListRow title="Trades" onPress={openTrades} />
      </Column>
      <StopSharingButton onStop={() => stopSharing.mutate({})} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ link: { backgroundColor: colors.page } });
