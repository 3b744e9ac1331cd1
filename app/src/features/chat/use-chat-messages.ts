import { chatEndpoints, MAX_VISIBLE_MESSAGES, type ChatEvent, type ChatMessage } from '@lca/contract/chat';
import { socialEndpoints } from '@lca/contract/social';
import { useMemo, useState } from 'react';
import { createBatchQueue } from '../../api/batch-queue';
import { useApiQuery } from '../../api/queries';
import { useChannel } from '../../api/use-channel';

/** Limits how often a busy chat is redrawn. */
const BATCH_INTERVAL_MS = 600;

/**
 * The latest messages, oldest first: the fetched history plus what the socket has delivered since.
 * Hidden messages and those of blocked users are left out.
 */
export function useChatMessages(showId: string): ChatMessage[] {
  const { data: history, refetch } = useApiQuery(chatEndpoints.listMessages, {
    params: { id: showId },
    query: { limit: 50 },
  });
  const blockedIds = useApiQuery(socialEndpoints.getRelations, {}, { staleTime: Infinity }).data?.blockedIds;
  const [liveMessages, setLiveMessages] = useState<ChatMessage[]>([]);
  const [hiddenIds, setHiddenIds] = useState<ReadonlySet<string>>(new Set());
  const [enqueueMessage] = useState(() =>
    createBatchQueue<ChatMessage>(BATCH_INTERVAL_MS, (batch) =>
      setLiveMessages((current) => [...current, ...batch].slice(-MAX_VISIBLE_MESSAGES)),
    ),
  );

  useChannel<ChatEvent>(`show:${showId}`, {
    subscribed() {
      setLiveMessages([]);
      void refetch();
    },
    chat: enqueueMessage,
    chat_hidden: ({ messageId }) => setHiddenIds((current) => new Set(current).add(messageId)),
  });

  return useMemo(() => {
    const messages = [...(history?.items ?? [])].reverse().concat(liveMessages);
    return [...new Map(messages.map((message) => [message.id, message])).values()]
      .slice(-MAX_VISIBLE_MESSAGES)
      .filter(({ id, userId }) => !hiddenIds.has(id) && !blockedIds?.includes(userId));
  }, [history, liveMessages, hiddenIds, blockedIds]);
}
