import { copyLot, showResultEndpoints } from '@lca/contract/show-results';
import { showEndpoints } from '@lca/contract/shows';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { useRuntime, useUser } from '../../api/runtime';
import { ShowFields, useShowForm } from '../../features/shows/show-form';
import { useCameraShowId } from '../../features/video/camera-role';
import { CameraView } from '../../features/video/camera-view';
import { useCamera } from '../../features/video/use-camera';
import { createSubmitHandler, SubmitButton } from '../../ui/form';
import { SwitchRow } from '../../ui/list-row';
import { PhotoInput } from '../../ui/photo-input/photo-input';
import { usePhotoUploads } from '../../ui/photo-input/use-photo-uploads';
import { Screen } from '../../ui/screen';
import { QueryPlaceholder, SignInPrompt } from '../../ui/states';
import { colors, RADIUS } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { DraftLots } from './draft-lots';

function GoLiveForm({
  initialValues = {},
}: {
  initialValues?: Parameters<typeof useShowForm>[0];
}): ReactNode {
  const { api } = useRuntime();
  const navigation = useNavigation();
  const form = useShowForm(initialValues);
  const cover = usePhotoUploads(1);
  const startsNow = !useWatch({ control: form.control, name: 'scheduledAt' });
  const [usesOtherCamera, setUsesOtherCamera] = useState(false);
  const isCamera = startsNow && !usesOtherCamera;
  const camera = useCamera(isCamera);
  const [, setCameraShowId] = useCameraShowId();
  useDiscardGuard(form.formState.isDirty || cover.isDirty);

  const submit = createSubmitHandler(form, async (values) => {
    const { id } = await api.call(showEndpoints.createShow, {
      body: { ...values, thumbnailUrl: cover.urls[0] },
    });
    if (isCamera) setCameraShowId(id);
    if (startsNow) {
      // The show is saved by now. If starting it fails, its console offers to start it again.
      await api
        .call(showEndpoints.startShow, { params: { id } })
        .catch((error: unknown) => showErrorToast(error as Error));
    }
    navigation.dispatch(StackActions.replace('Show', { showId: id }));
  });
  const isReady = cover.isComplete && (!isCamera || camera.status === 'ready');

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
      {isCamera && (
        <View style={styles.preview}>
          <CameraView camera={camera} />
        </View>
      )}
      <ShowFields control={form.control} canStartNow />
      {startsNow && (
        <SwitchRow
          title="Film with another camera"
          subtitle="This device is only the console. Film with your phone or OBS."
          value={usesOtherCamera}
          onChange={setUsesOtherCamera}
        />
      )}
      <Controller
        control={form.control}
        name="lots"
        render={({ field }) => <DraftLots lots={field.value} onChange={field.onChange} />}
      />
      <PhotoInput
        label="Cover photo (optional)"
        hint="Without one, Home shows your first lot's photo."
        photos={cover}
      />
    </Screen>
  );
}

function GoLiveFormWithUnsoldLots({ showId }: { showId: string }): ReactNode {
  const query = useApiQuery(showResultEndpoints.listUnsoldLots, { params: { id: showId } }, { staleTime: 0 });
  const showQuery = useApiQuery(showEndpoints.getShow, {
    params: { id: showId },
    query: { lots: 'current' },
  });
  // A cached list may hold lots that have been carried since.
  if (query.isFetchedAfterMount && query.data && showQuery.data) {
    const { category, firstItemShippingCents, furtherItemShippingCents } = showQuery.data;
    const lots = query.data.items.map((lot) => ({ ...copyLot(lot), id: lot.id }));
    return (
      <GoLiveForm initialValues={{ category, firstItemShippingCents, furtherItemShippingCents, lots }} />
    );
  }
  return (
    <Screen title="Go live">
      <QueryPlaceholder query={showQuery.data ? query : showQuery} />
    </Screen>
  );
}

export function GoLiveScreen({
  route,
}: StaticScreenProps<{ carryFromShowId?: string } | undefined>): ReactNode {
  const carryFromShowId = route.params?.carryFromShowId;
  if (!useUser())
    return (
      <Screen title="Go live">
        <SignInPrompt title="Sign in to go live." />
      </Screen>
    );
  return carryFromShowId ? <GoLiveFormWithUnsoldLots showId={carryFromShowId} /> : <GoLiveForm />;
}

const styles = StyleSheet.create({
  preview: { height: 220, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.panel },
});
