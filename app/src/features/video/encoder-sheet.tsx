import { encoderEndpoints, type EncoderSettings } from '@lca/contract/encoder-settings';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { CopyableText } from '../../ui/copyable-text';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { useCameraShowId } from './camera-role';

function SettingRow({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Row gap={12}>
      <Text color="muted">{name}</Text>
      <Text grow align="right">
        {value}
      </Text>
    </Row>
  );
}

function StreamSettings({ rtmp, whipUrl }: EncoderSettings): ReactNode {
  return (
    <Column gap={8}>
      <Text variant="label" role="heading">
        Settings › Stream
      </Text>
      {rtmp ? (
        <>
          <SettingRow name="Service" value="Custom" />
          <CopyableText label="Server" text={rtmp.serverUrl} />
          <CopyableText isSecret label="Stream key" text={rtmp.streamKey} />
        </>
      ) : (
        <>
          <Text color="muted">This server has no RTMP. Use WHIP, in OBS 30 or later.</Text>
          <SettingRow name="Service" value="WHIP" />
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
      <SettingRow name="Video encoder" value="x264" />
      <SettingRow name="Bitrate" value="2,500 to 4,500 Kbps" />
      <SettingRow name="Keyframe interval" value="1 s" />
      <SettingRow name="Profile" value="baseline" />
      <SettingRow name="Tune" value="zerolatency" />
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
