import { chatEndpoints } from '@lca/contract/chat';
import { useNavigation } from '@react-navigation/native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { colors, TOUCH_TARGET } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { ShowSafetyButton } from './show-safety-button';
import { useShowRole } from './use-show-role';

function MessageField({ showId }: { showId: string }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const sendMessage = useApiMutation(chatEndpoints.sendMessage, {
    // Text typed while the message was in flight is kept.
    onSuccess: (_message, { body }) => setText((current) => current.replace(body.text, '')),
    onError: showErrorToast,
  });
  const canSend = isOnline && text.trim() !== '' && !sendMessage.isPending;

  function submitMessage(): void {
    if (!canSend) return;
    if (user) sendMessage.mutate({ params: { id: showId }, body: { text } });
    else navigation.navigate('SignIn');
  }

  return (
    <Row grow>
      <Input
        aria-label="Chat message"
        placeholder={isOnline ? 'Say something…' : 'Chat is offline'}
        readOnly={!isOnline}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitMessage}
        enterKeyHint="send"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton icon={SendHorizontal} label="Send" disabled={!canSend} onPress={submitMessage} />
      )}
    </Row>
  );
}

export function ChatInput({ showId }: { showId: string }): ReactNode {
  const isMuted = useShowRole(showId) === 'muted';
  return (
    <Row grow>
      {isMuted ? (
        <Text grow color="muted">
          {"You're muted. You can still bid."}
        </Text>
      ) : (
        <MessageField showId={showId} />
      )}
      <ShowSafetyButton showId={showId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.scrim },
});
