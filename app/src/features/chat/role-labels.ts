import type { ShowMember } from '@lca/contract/show-roles';

export const ROLE_LABELS: Record<ShowMember['role'], { name: string; undoAction: string }> = {
  moderator: { name: 'Moderator', undoAction: 'Make viewer' },
  muted: { name: 'Muted', undoAction: 'Unmute' },
  removed: { name: 'Removed', undoAction: 'Let back in' },
};
