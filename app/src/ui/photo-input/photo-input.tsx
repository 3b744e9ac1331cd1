import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { Badge } from '../badge';
import { Button, IconButton } from '../button';
import { Column, Row } from '../layout';
import { Photo } from '../photo';
import { Text } from '../text';
import { Field, type FieldProps } from '../text-field';
import { colors, RADIUS } from '../theme';
import { Touchable } from '../touchable';
import { PhotoTools } from './photo-tools';
import type { PhotoUpload, PhotoUploads } from './use-photo-uploads';

interface UploadTileProps {
  upload: PhotoUpload;
  index: number;
  photos: PhotoUploads;
  isSelected: boolean;
  onSelect: () => void;
}

function UploadTile({ upload, index, photos, isSelected, onSelect }: UploadTileProps): ReactNode {
  const { url, picked, progress, error } = upload;
  return (
    <View style={[styles.tile, isSelected && styles.selectedTile, error ? styles.failedTile : null]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`Photo ${index + 1}`}
        onPress={onSelect}
        style={StyleSheet.absoluteFill}
      >
        {url ? (
          <Photo url={url} name="Photo" style={StyleSheet.absoluteFill} />
        ) : (
          <Image
            source={{ uri: picked?.previewUri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.preview]}
          />
        )}
      </Touchable>
      {progress !== undefined && <Badge label={`Uploading ${Math.round(progress * 100)}%`} />}
      {error ? (
        <Button isCompact variant="light" label="Retry" onPress={() => photos.retryUpload(upload)} />
      ) : null}
      <View style={styles.remove}>
        <IconButton
          icon={X}
          label={`Remove photo ${index + 1}`}
          onPress={() => photos.removeUpload(upload)}
        />
      </View>
    </View>
  );
}

function CameraDeniedNotice({ photos }: { photos: PhotoUploads }): ReactNode {
  const { openSettings } = useRuntime().device;
  function handleOpenSettings(): void {
    // The picker cannot query a permission, so every source is offered again.
    photos.clearDeniedSources();
    openSettings?.();
  }
  return (
    <Column gap={8} align="flex-start">
      <Text color="muted">
        {photos.deniedSources.includes('library')
          ? 'To add photos, allow access to your camera or photo library in Settings.'
          : 'To take photos, allow access to your camera in Settings.'}
      </Text>
      {openSettings && (
        <Button isCompact variant="secondary" label="Open Settings" onPress={handleOpenSettings} />
      )}
    </Column>
  );
}

function PhotoSourceButtons({ photos }: { photos: PhotoUploads }): ReactNode {
  const canUseCamera = !photos.deniedSources.includes('camera');
  const canUseLibrary = !photos.deniedSources.includes('library');
  return (
    <Row gap={8} wrap>
      {canUseCamera && (
        <Button
          isCompact
          variant="secondary"
          icon={Camera}
          label="Take photo"
          onPress={() => photos.addPhotos('camera')}
        />
      )}
      {canUseLibrary && (
        <Button
          isCompact
          variant="secondary"
          icon={ImagePlus}
          label="Choose photo"
          onPress={() => photos.addPhotos('library')}
        />
      )}
    </Row>
  );
}

/** Picks photos and shows their uploads. The state comes from `usePhotoUploads`. */
export function PhotoInput({
  photos,
  error,
  ...fieldProps
}: FieldProps & { photos: PhotoUploads }): ReactNode {
  const [selectedKey, setSelectedKey] = useState<string>();
  const selected = photos.uploads.find(({ key }) => key === selectedKey) ?? photos.uploads.at(-1);
  return (
    <Field {...fieldProps} error={photos.uploads.find((upload) => upload.error)?.error ?? error}>
      <Column gap={8}>
        {photos.uploads.length > 0 && (
          <Row gap={8} wrap>
            {photos.uploads.map((upload, index) => (
              <UploadTile
                key={upload.key}
                upload={upload}
                index={index}
                photos={photos}
                isSelected={upload === selected}
                onSelect={() => setSelectedKey(upload.key)}
              />
            ))}
          </Row>
        )}
        {selected && (
          <PhotoTools
            upload={selected}
            photos={photos}
            onMove={(toIndex) => {
              setSelectedKey(selected.key);
              photos.moveUpload(selected, toIndex);
            }}
          />
        )}
        {photos.uploads.length < photos.maxCount && <PhotoSourceButtons photos={photos} />}
        {photos.deniedSources.includes('camera') && <CameraDeniedNotice photos={photos} />}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 112,
    height: 140,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.raised,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  selectedTile: { borderColor: colors.text },
  failedTile: { borderColor: colors.red },
  preview: { opacity: 0.4 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderBottomLeftRadius: RADIUS,
    backgroundColor: colors.scrim,
  },
});
