import { readdir, readFile } from 'node:fs/promises';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { connectAtStartup } from './errors';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

export async function readMigrationFiles(): Promise<{ name: string; statements: string }[]> {
  const names = (await readdir(MIGRATION_DIRECTORY)).filter((name) => name.endsWith('.sql')).sort();
  return Promise.all(
    names.map(async (name) => ({
      name,
      statements: await readFile(new URL(name, MIGRATION_DIRECTORY), 'utf8'),
    })),
  );
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const { name, statements } of await readMigrationFiles()) {
    migrations[name] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction. Servers that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await (await connectAtStartup(databaseUrl)).end();
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations }, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  await db.destroy();
  if (error) throw new Error('Database migration failed', { cause: error });
}
