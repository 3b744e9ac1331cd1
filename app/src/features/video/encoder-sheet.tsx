import { encoderEndpoints, type EncoderSettings } from '@lca/contract/encoder-settings';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { FigureRow } from '../../ui/amount-row';
import { Button } from '../../ui/button';
import { CopyableText } from '../../ui/copyable-text';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { useCameraShowId } from './camera-role';

function StreamSettings({ rtmp, whipUrl }: EncoderSettings): ReactNode {
  return (
    <Column gap={8}>
      <Text variant="label" role="heading">
        Settings › Stream
      </Text>
      {rtmp ? (
        <>
          <FigureRow label="Service" value="Custom" />
          <CopyableText label="Server" text={rtmp.serverUrl} />
          <CopyableText isSecret label="Stream key" text={rtmp.streamKey} />
        </>
      ) : (
        <>
          <Text color="muted">This server has no RTMP. Use WHIP, in OBS 30 or later.</Text>
          <FigureRow label="Service" value="WHIP" />
          <CopyableText isSecret label="Server" text={whipUrl} />
        </>
      )}
      <Text variant="caption" color="muted">
        Keep it off camera: anyone who has it can stream as you until this show ends.
      </Text>
    </Column>
  );
}

function OutputSettings(): ReactNode {
  return (
    <Column gap={8}>
      <Text variant="label" role="heading">
        Settings › Output › Advanced
      </Text>
      <FigureRow label="Video encoder" value="x264" />
      <FigureRow label="Bitrate" value="2,500 to 4,500 Kbps" />
      <FigureRow label="Keyframe interval" value="1 s" />
      <FigureRow label="Profile" value="baseline" />
      <FigureRow label="Tune" value="zerolatency" />
      <Text variant="caption" color="muted">
        With another H.264 encoder, set B-frames to 0, or viewers get no picture.
      </Text>
    </Column>
  );
}

/** Shows the host what to enter in OBS. */
export function EncoderSheet({ showId, onClose }: { showId: string; onClose: () => void }): ReactNode {
  const query = useApiQuery(encoderEndpoints.getEncoderSettings, { params: { id: showId } });
  const [cameraShowId, setCameraShowId] = useCameraShowId();
  // A show has one publisher: this camera and OBS would keep disconnecting each other.
  const stopCameraButton = cameraShowId === showId && (
    <Button label="Stop this camera to use OBS" onPress={() => setCameraShowId(null)} />
  );
  return (
    <Sheet title="Stream from OBS" onClose={onClose} footer={stopCameraButton}>
      <QueryView query={query}>{(settings) => <StreamSettings {...settings} />}</QueryView>
      <OutputSettings />
    </Sheet>
  );
}
