import { readDatabaseTime, type Queryable } from './database/database';

/** The database's clock, estimated without a query. For timers and countdowns; decisions read the database. */
export interface Clock {
  getTimeMs: () => number;
  synchronize: () => Promise<void>;
}

const SAMPLE_COUNT = 3;

export function createClock(db: Queryable): Clock {
  let offsetMs = performance.timeOrigin;
  return {
    getTimeMs: () => performance.now() + offsetMs,
    async synchronize() {
      let shortestRoundTripMs = Infinity;
      for (let index = 0; index < SAMPLE_COUNT; index++) {
        const startMs = performance.now();
        const databaseTime = await readDatabaseTime(db);
        const roundTripMs = performance.now() - startMs;
        if (roundTripMs >= shortestRoundTripMs) continue;
        shortestRoundTripMs = roundTripMs;
        offsetMs = databaseTime.getTime() - (startMs + roundTripMs / 2);
      }
    },
  };
}
