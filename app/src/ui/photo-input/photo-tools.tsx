import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Crop from 'lucide-react-native/icons/crop';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../api/runtime';
import { Button, IconButton } from '../button';
import { Row } from '../layout';
import { Text } from '../text';
import { CropSheet } from './crop-sheet';
import type { PhotoUpload, PhotoUploads } from './use-photo-uploads';

interface PhotoToolsProps {
  upload: PhotoUpload;
  photos: PhotoUploads;
}

function CropButton({ upload, photos }: PhotoToolsProps): ReactNode {
  const { device } = useRuntime();
  const { cropper } = device.photos;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The server's copy is an upright JPEG, whereas a browser cannot decode a picked HEIC.
  const uploadedUri = device.serverUrl + (upload.url ?? '');

  function startCrop(): void {
    if ('openScreen' in cropper)
      photos.replacePhoto(upload, cropper.openScreen(upload.picked?.previewUri ?? uploadedUri));
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={Crop}
        label="Crop"
        disabled={!upload.url}
        onPress={startCrop}
      />
      {isSheetOpen && 'cropToArea' in cropper && (
        <CropSheet
          uri={uploadedUri}
          onClose={() => setIsSheetOpen(false)}
          onCrop={(area) => {
            setIsSheetOpen(false);
            photos.replacePhoto(upload, cropper.cropToArea(uploadedUri, area));
          }}
        />
      )}
    </>
  );
}

/** Crops and moves the selected photo. */
export function PhotoTools({
  upload,
  photos,
  onMove,
}: PhotoToolsProps & { onMove: (toIndex: number) => void }): ReactNode {
  const index = photos.uploads.indexOf(upload);
  const photoCount = photos.uploads.length;
  return (
    <Row gap={8}>
      <CropButton upload={upload} photos={photos} />
      {photoCount > 1 && (
        <>
          <IconButton
            icon={ArrowLeft}
            label="Move photo earlier"
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <Text variant="caption" color="muted" isNumeric>
            {index === 0 ? 'Cover photo' : `Photo ${index + 1} of ${photoCount}`}
          </Text>
          <IconButton
            icon={ArrowRight}
            label="Move photo later"
            disabled={index === photoCount - 1}
            onPress={() => onMove(index + 1)}
          />
        </>
      )}
    </Row>
  );
}
