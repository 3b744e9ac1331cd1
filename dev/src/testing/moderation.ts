import { chatEndpoints, type ChatMessage } from '@lca/contract/chat';
import { showRoleEndpoints, type AssignableRole } from '@lca/contract/show-roles';
import { promoteToModerator } from '@lca/server/features/accounts/index';
import { signUp, type Account } from '../api-actions';
import type { Environment } from '../environment';

export async function signUpModerator({ url, server }: Environment, handle?: string): Promise<Account> {
  const account = await signUp(url, handle);
  await server.db.transact((tx) => promoteToModerator(tx, account.handle));
  return { ...account, role: 'moderator' };
}

export function sendChatMessage(account: Account, showId: string, text: string): Promise<ChatMessage> {
  return account.call(chatEndpoints.sendMessage, { params: { id: showId }, body: { text } });
}

export async function assignShowRole(
  actor: Account,
  showId: string,
  { handle }: Account,
  role: AssignableRole,
): Promise<void> {
  await actor.call(showRoleEndpoints.assignRole, { params: { id: showId }, body: { handle, role } });
}
