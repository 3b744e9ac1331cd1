import * as z from 'zod';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoints } from './endpoint';

const targetTypeSchema = z.enum(['listing', 'message', 'show', 'user', 'order', 'payment']);
export type TargetType = z.infer<typeof targetTypeSchema>;

const moderationActionSchema = z.enum([
  'remove_listing',
  'hide_message',
  'suspend_user',
  'restore_user',
  'refund_order',
  'resolve_refund',
  'dismiss_report',
]);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export type TargetAction = Exclude<ModerationAction, 'dismiss_report'>;

/** What each action applies to. The server enforces this table, and the app derives its buttons from it. */
export const ACTION_TARGETS: Record<TargetAction, { type: TargetType; statuses: string[] }> = {
  remove_listing: { type: 'listing', statuses: ['active', 'sold', 'ended_unsold'] },
  hide_message: { type: 'message', statuses: ['visible'] },
  suspend_user: { type: 'user', statuses: ['active'] },
  restore_user: { type: 'user', statuses: ['suspended'] },
  refund_order: { type: 'order', statuses: ['paid'] },
  resolve_refund: { type: 'payment', statuses: ['refund_declined'] },
};

/** Anything that a moderator can look at, in one shape. */
const targetSchema = z.object({
  type: targetTypeSchema,
  id: idSchema,
  title: z.string(),
  detail: z.string().nullable(),
  status: z.string(),
  amountCents: z.int().nullable(),
  photoUrl: z.string().nullable(),
  showId: idSchema.nullable(),
  userId: idSchema.describe('The seller, author, host or payer.'),
  handle: z.string(),
  userStatus: z.enum(['active', 'suspended', 'deleted']),
  createdAt: timestampSchema,
});
export type ModerationTarget = z.infer<typeof targetSchema>;

const reportReasonSchema = z.enum(
  ['scam', 'counterfeit', 'harassment', 'offensive', 'spam', 'other'],
  'Choose a reason.',
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const reportInputSchema = z.object({
  targetType: targetTypeSchema.exclude(['order', 'payment']),
  targetId: idSchema,
  reason: reportReasonSchema,
  details: z.string().trim().max(1000, 'Use at most 1,000 characters.').default(''),
});
export type ReportInput = z.output<typeof reportInputSchema>;

const reportSchema = z.object({
  id: idSchema,
  reporterHandle: z.string(),
  reason: reportReasonSchema,
  details: z.string(),
  target: targetSchema.nullable().describe('Null once its owner has deleted their account.'),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

const actionInputSchema = z.object({
  action: moderationActionSchema,
  targetId: idSchema.describe('The id of the listing, message, user, order, refund or report.'),
  reason: createTextSchema(500, 'Give a reason for the log.'),
});
export type ActionInput = z.infer<typeof actionInputSchema>;

const logEntrySchema = z.object({
  id: idSchema,
  moderatorHandle: z.string(),
  action: moderationActionSchema,
  reason: z.string(),
  targetHandle: z.string(),
  target: reportSchema.shape.target,
  createdAt: timestampSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const searchQuerySchema = pageQuerySchema.extend({
  type: targetTypeSchema,
  q: z.string().trim().max(254).default(''),
});
export type TargetSearchQuery = z.output<typeof searchQuerySchema>;

const moderatorList = { method: 'GET', access: 'moderator', query: pageQuerySchema } as const;

export const moderationEndpoints = defineEndpoints({
  createReport: {
    method: 'POST',
    path: '/api/reports',
    summary: "Report a listing, message, show or user. A repeat replaces the reporter's open report",
    access: 'user',
    body: reportInputSchema,
    response: emptySchema,
  },
  listReports: {
    ...moderatorList,
    path: '/api/moderation/reports',
    summary: 'List the open reports, newest first',
    response: createPageSchema(reportSchema),
  },
  searchTargets: {
    ...moderatorList,
    path: '/api/moderation/search',
    summary: 'Search users, listings, messages, shows, orders or payments by text, handle or id',
    query: searchQuerySchema,
    response: createPageSchema(targetSchema),
  },
  listPaymentProblems: {
    ...moderatorList,
    path: '/api/moderation/payments',
    summary: 'List unanswered charges and refunds, and declined refunds',
    response: createPageSchema(targetSchema),
  },
  listLogEntries: {
    ...moderatorList,
    path: '/api/moderation/log',
    summary: "List the moderators' actions, newest first",
    response: createPageSchema(logEntrySchema),
  },
  applyAction: {
    method: 'POST',
    path: '/api/moderation/actions',
    summary: "Apply a moderator's action, and log it with its reason",
    access: 'moderator',
    body: actionInputSchema,
    response: emptySchema,
  },
});
