import { hash, randomBytes } from 'node:crypto';
import { connectAtStartup } from '@lca/server/platform/database/errors';
import { migrateDatabase, readMigrationFiles } from '@lca/server/platform/database/migrate';
import { LOCAL_DATABASE_URL, parseSettings, settingsSchema } from '@lca/server/platform/settings';
import { getErrorCode, StartupError } from '@lca/server/platform/startup-error';
import pg from 'pg';

const INSUFFICIENT_PRIVILEGE = '42501';

export function getDatabaseUrl(): string {
  const variables = { DATABASE_URL: process.env.DATABASE_URL || LOCAL_DATABASE_URL };
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), variables).DATABASE_URL;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function runOnMaintenanceDatabase(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = await connectAtStartup(buildDatabaseUrl('postgres'));
  try {
    await work(client);
  } catch (error) {
    if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new StartupError(
      `The PostgreSQL user "${client.user ?? ''}" may not create databases: grant it CREATEDB, or set DATABASE_URL to a user that may.`,
    );
  } finally {
    await client.end();
  }
}

/** Creates and migrates a database if needed. Concurrent callers take turns on an advisory lock. */
async function ensureDatabase(databaseName: string): Promise<void> {
  await runOnMaintenanceDatabase(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [databaseName]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount) return;
    // Built under another name, so that an interrupted run leaves no half-migrated database behind.
    const draftName = `lca_draft_${randomBytes(6).toString('hex')}`;
    await client.query(`create database ${draftName} template template0 encoding 'UTF8'`);
    try {
      await migrateDatabase(buildDatabaseUrl(draftName));
      await client.query(`alter database ${draftName} rename to ${pg.escapeIdentifier(databaseName)}`);
    } finally {
      await client.query(`drop database if exists ${draftName} with (force)`);
    }
  });
}

export function ensureDevDatabase(): Promise<void> {
  return ensureDatabase(decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1)));
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Clones an empty, migrated database from a template that is named by the hash of the migrations. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const templateName = `lca_template_${hash('sha256', JSON.stringify(await readMigrationFiles())).slice(0, 12)}`;
  await ensureDatabase(templateName);
  const databaseName = `lca_test_${randomBytes(6).toString('hex')}`;
  await runOnMaintenanceDatabase((client) =>
    client.query(`create database ${databaseName} template ${templateName}`),
  );
  return {
    url: buildDatabaseUrl(databaseName),
    drop: () =>
      runOnMaintenanceDatabase((client) => client.query(`drop database ${databaseName} with (force)`)),
  };
}
