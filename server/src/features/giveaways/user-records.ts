import type { Transaction } from '../../platform/database/database';
import { redactTerms } from '../../platform/database/redaction';

/** For account deletion. Entries stay, because a past draw is checked against them; they hold only opaque ids. */
export async function anonymizeGiveaways(
  tx: Transaction,
  hostId: string,
  personalTerms: string[],
): Promise<void> {
  await tx
    .updateTable('giveaways')
    .set({ prize: redactTerms('prize', personalTerms) })
    .where('hostId', '=', hostId)
    .execute();
}
