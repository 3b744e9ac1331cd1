import { showEndpoints } from '@lca/contract/shows';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useRuntime, useUser } from '../../api/runtime';
import { ShowFields, useShowForm } from '../../features/shows/show-form';
import { useCameraShowId } from '../../features/video/camera-role';
import { CameraView } from '../../features/video/camera-view';
import { useCamera } from '../../features/video/use-camera';
import { createSubmitHandler, SubmitButton } from '../../ui/form';
import { PhotoInput } from '../../ui/photo-input/photo-input';
import { usePhotoUploads } from '../../ui/photo-input/use-photo-uploads';
import { Screen } from '../../ui/screen';
import { SignInPrompt } from '../../ui/states';
import { colors, RADIUS } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { useDiscardGuard } from '../../ui/use-discard-guard';

function GoLiveForm(): ReactNode {
  const { api } = useRuntime();
  const navigation = useNavigation();
  const form = useShowForm();
  const cover = usePhotoUploads(1);
  const startsNow = !useWatch({ control: form.control, name: 'scheduledAt' });
  const camera = useCamera(startsNow);
  const [, setCameraShowId] = useCameraShowId();
  useDiscardGuard(form.formState.isDirty);

  const submit = createSubmitHandler(form, async (values) => {
    const { id } = await api.call(showEndpoints.createShow, {
      body: { ...values, thumbnailUrl: cover.urls[0] },
    });
    if (startsNow) {
      setCameraShowId(id);
      // The show is saved by now. If starting it fails, its console offers to start it again.
      await api
        .call(showEndpoints.startShow, { params: { id } })
        .catch((error: unknown) => showErrorToast(error as Error));
    }
    navigation.dispatch(StackActions.replace('Show', { showId: id }));
  });
  const isReady = cover.isComplete && (!startsNow || camera.status === 'ready');

  return (
    <Screen
      title="Go live"
      footer={
        <SubmitButton
          control={form.control}
          label={startsNow ? 'Go live now' : 'Schedule show'}
          disabled={!isReady}
          onPress={submit}
        />
      }
    >
      {startsNow && (
        <View style={styles.preview}>
          <CameraView camera={camera} />
        </View>
      )}
      <ShowFields control={form.control} />
      <PhotoInput
        label="Cover photo (optional)"
        hint="Without one, Home shows your first lot's photo."
        photos={cover}
      />
    </Screen>
  );
}

export function GoLiveScreen(): ReactNode {
  return useUser() ? (
    <GoLiveForm />
  ) : (
    <Screen title="Go live">
      <SignInPrompt title="Sign in to go live." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.panel },
});
