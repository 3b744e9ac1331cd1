import { ACCOUNT_ROWS } from './account-rows';
import { BREAK_ROWS } from './break-rows';
import { COLLECTION_ROWS } from './collection-rows';
import { COMMUNITY_ROWS } from './community-rows';
import { MARKET_ROWS } from './market-rows';
import type { RouteRow } from './row';
import { SHOW_ROWS } from './show-rows';

/** A valid request for every endpoint. The access test, the invalid-input test and the route benchmark share it. */
export const ROUTE_TABLE: RouteRow[] = [
  ...ACCOUNT_ROWS,
  ...SHOW_ROWS,
  ...BREAK_ROWS,
  ...MARKET_ROWS,
  ...COLLECTION_ROWS,
  ...COMMUNITY_ROWS,
];
