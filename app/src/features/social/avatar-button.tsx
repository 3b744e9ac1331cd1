import { accountEndpoints, type User } from '@lca/contract/accounts';
import { socialEndpoints } from '@lca/contract/social';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { Avatar } from '../../ui/photo';
import { PhotoInput } from '../../ui/photo-input/photo-input';
import { usePhotoUploads } from '../../ui/photo-input/use-photo-uploads';
import { Sheet } from '../../ui/sheet';
import { colors } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';

function AvatarSheet({ avatarUrl, onClose }: { avatarUrl: string | null; onClose: () => void }): ReactNode {
  const photos = usePhotoUploads(1, avatarUrl ? [avatarUrl] : []);
  const setAvatar = useApiMutation(socialEndpoints.setAvatar, {
    invalidates: [accountEndpoints.getMe, socialEndpoints.getProfile],
    onSuccess: onClose,
    onError: showErrorToast,
  });
  return (
    <Sheet title="Profile photo" onClose={onClose}>
      <PhotoInput label="Photo" photos={photos} />
      <Button
        label="Save"
        disabled={!photos.isComplete}
        isBusy={setAvatar.isPending}
        onPress={() => setAvatar.mutate({ body: { avatarUrl: photos.urls[0] ?? null } })}
      />
    </Sheet>
  );
}

/** The signed-in user's avatar. A tap changes it. */
export function AvatarButton({ user }: { user: User }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable aria-label="Change profile photo" onPress={() => setIsEditing(true)}>
        <Avatar handle={user.handle} url={user.avatarUrl} size={72} />
        <View style={styles.cameraBadge}>
          <Camera size={14} color={colors.text} />
        </View>
      </Touchable>
      {isEditing && <AvatarSheet avatarUrl={user.avatarUrl} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  cameraBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 5,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.line,
  },
});
