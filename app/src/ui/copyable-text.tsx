import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../api/runtime';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { showToast } from './toast';

const MASK = '•'.repeat(20);

interface CopyableTextProps {
  label: string;
  text: string;
  /** Masks the text until the user asks to see it. */
  isSecret?: boolean;
}

export function CopyableText({ label, text, isSecret = false }: CopyableTextProps): ReactNode {
  const { documents } = useRuntime().device;
  const [isMasked, setIsMasked] = useState(isSecret);
  async function copyText(): Promise<void> {
    await documents.copyText(text);
    showToast({ title: `${label} copied` });
  }
  return (
    <Row align="flex-start">
      <Column grow gap={2}>
        <Text variant="captionStrong" color="muted">
          {label}
        </Text>
        <Text selectable={!isMasked}>{isMasked ? MASK : text}</Text>
      </Column>
      {isSecret && (
        <IconButton
          icon={isMasked ? Eye : EyeOff}
          color="muted"
          label={`${isMasked ? 'Show' : 'Hide'} ${label.toLowerCase()}`}
          onPress={() => setIsMasked(!isMasked)}
        />
      )}
      <IconButton
        icon={Copy}
        color="muted"
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => void copyText()}
      />
    </Row>
  );
}
