import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../platform/database/database';
import { listIndexWords } from '../../platform/search/words';
import { deleteListingAuctions } from '../auctions';
import { LISTING_SEARCH_SCOPE } from './listing-state';

/** Removes the words of `texts` from the search vocabulary, unless an active listing has them. */
export async function removeUnusedSearchWords(tx: Transaction, texts: string[]): Promise<void> {
  // Waits for listings that are being published, which may rely on one of the words.
  await sql`lock table search_words in share row exclusive mode`.execute(tx);
  await tx
    .deleteFrom('searchWords')
    .where('scope', '=', LISTING_SEARCH_SCOPE)
    .where('word', '=', sql<string>`any(${texts.flatMap(listIndexWords)})`)
    .where(
      sql<SqlBool>`not exists (select from listings where status = 'active' and search_vector @@ word::tsquery)`,
    )
    .execute();
}

/** For account deletion: deletes the user's listings and watch list. */
export async function removeListingRecords(tx: Transaction, userId: string): Promise<void> {
  await deleteListingAuctions(tx, userId);
  await tx.deleteFrom('listings').where('sellerId', '=', userId).execute();
  await tx.deleteFrom('listingWatches').where('userId', '=', userId).execute();
}
