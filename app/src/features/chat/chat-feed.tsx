import type { ChatMessage } from '@lca/contract/chat';
import { LegendList } from '@legendapp/list/react-native';
import Pin from 'lucide-react-native/icons/pin';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Avatar } from '../../ui/photo';
import { Text } from '../../ui/text';
import { colors, RADIUS, textVariants, TOUCH_TARGET, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MessageSheet } from './message-sheet';
import { useChatMessages } from './use-chat-messages';

const BUBBLE_LINE_COUNT = 2;
const BUBBLE_PADDING = 2;
const ROW_PADDING = 2;

interface MessageRowProps {
  message: ChatMessage;
  /** Set over the video, where a message is a bubble in a row of fixed height. A tap shows the whole of it. */
  height: number | undefined;
  onSelect: (message: ChatMessage) => void;
}

const MessageRow = memo(function MessageRow({ message, height, onSelect }: MessageRowProps): ReactNode {
  const { handle, text } = message;
  return (
    <Touchable
      aria-label={`${handle}: ${text}`}
      onPress={() => onSelect(message)}
      style={[styles.message, { height }]}
    >
      <Avatar handle={handle} size={22} />
      {height === undefined ? (
        <Text grow numberOfLines={8}>
          <Text variant="label">{handle}</Text> {text}
        </Text>
      ) : (
        <View style={styles.bubble}>
          <Text variant="caption" numberOfLines={BUBBLE_LINE_COUNT}>
            <Text variant="captionStrong">{handle}</Text> {text}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

/** Undefined on a wide screen, where the chat has its own pane. */
function useFixedRowHeight(): number | undefined {
  const { fontScale } = useWindowDimensions();
  const textHeight = Math.ceil(BUBBLE_LINE_COUNT * textVariants.caption.lineHeight * fontScale);
  return useIsWide() ? undefined : Math.max(TOUCH_TARGET, textHeight + 2 * (BUBBLE_PADDING + ROW_PADDING));
}

/** Rounds the available height down to a multiple of `rowHeight`, so that the top row is not cut. */
function WholeRows({
  rowHeight,
  children,
}: {
  rowHeight: number | undefined;
  children: ReactNode;
}): ReactNode {
  const [availableHeight, setAvailableHeight] = useState(0);
  const paddingTop = rowHeight && availableHeight > rowHeight ? availableHeight % rowHeight : 0;
  return (
    <Column
      grow
      onLayout={({ nativeEvent }) => setAvailableHeight(Math.round(nativeEvent.layout.height))}
      style={{ paddingTop }}
    >
      {children}
    </Column>
  );
}

const getMessageId = (message: ChatMessage): string => message.id;

export function ChatFeed({
  showId,
  pinnedMessage,
}: {
  showId: string;
  pinnedMessage: string | null;
}): ReactNode {
  const messages = useChatMessages(showId);
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(null);
  const rowHeight = useFixedRowHeight();
  const renderMessage = useCallback(
    ({ item }: { item: ChatMessage }) => (
      <MessageRow message={item} height={rowHeight} onSelect={setSelectedMessage} />
    ),
    [rowHeight],
  );
  return (
    <Column grow gap={4} role="region" aria-label="Chat">
      <WholeRows rowHeight={rowHeight}>
        <LegendList
          data={messages}
          keyExtractor={getMessageId}
          renderItem={renderMessage}
          extraData={rowHeight}
          recycleItems
          estimatedItemSize={TOUCH_TARGET}
          getFixedItemSize={() => rowHeight}
          // In a busy chat, most rows above the visible ones are replaced before anyone scrolls to them.
          drawDistance={0}
          alignItemsAtEnd
          initialScrollAtEnd
          maintainScrollAtEnd
          maintainScrollAtEndThreshold={0.5}
          showsVerticalScrollIndicator={false}
          style={styles.list}
        />
      </WholeRows>
      {pinnedMessage ? (
        <Row gap={8} style={[styles.pinned, rowHeight !== undefined && styles.compactPinned]}>
          <Pin size={16} color={colors.gold} />
          <Text grow variant="caption" numberOfLines={4}>
            {pinnedMessage}
          </Text>
        </Row>
      ) : null}
      {selectedMessage && (
        <MessageSheet showId={showId} message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  message: {
    minHeight: TOUCH_TARGET,
    paddingVertical: ROW_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: BUBBLE_PADDING,
    borderRadius: 11,
    backgroundColor: colors.scrim,
  },
  pinned: { padding: 8, borderRadius: RADIUS, backgroundColor: colors.panel },
  // Two lines take the space of one message.
  compactPinned: { minHeight: 32, paddingVertical: BUBBLE_PADDING },
});
