import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoints } from './endpoint';

const MAX_CHAT_CHARACTERS = 200;
const MAX_CHAT_BYTES = 2000;
/** A room shows only this many of the latest messages. */
export const MAX_VISIBLE_MESSAGES = 100;

export const chatTextSchema = z
  .string('Type a message.')
  .trim()
  .min(1, 'Type a message.')
  .refine(
    (text) =>
      new TextEncoder().encode(text).length <= MAX_CHAT_BYTES && countGraphemes(text) <= MAX_CHAT_CHARACTERS,
    'That message is too long. Keep it to 200 characters.',
  );

const chatMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  handle: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export type ChatEvent = ({ type: 'chat' } & ChatMessage) | { type: 'chat_hidden'; messageId: string };

export const chatEndpoints = defineEndpoints({
  listMessages: {
    method: 'GET',
    path: '/api/shows/:id/chat',
    summary: "List a show's chat, newest first",
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(chatMessageSchema),
  },
  sendMessage: {
    method: 'POST',
    path: '/api/shows/:id/chat',
    summary: 'Send a chat message',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ text: chatTextSchema }),
    response: chatMessageSchema,
  },
  hideMessage: {
    method: 'POST',
    path: '/api/chat-messages/:id/hide',
    summary: "As the show's host or moderator, hide a message from everyone",
    access: 'user',
    params: idParamsSchema,
    response: emptySchema,
  },
});
