import * as z from 'zod';
import { appLinkSettingsSchema } from './http/app-links';
import { StartupError } from './startup-error';

/** The default for development, tests and admin commands. The production server has no default. */
export const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/live_card_auction';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;
/** Words from the sample values of manuals and templates. */
export const PLACEHOLDER_PATTERN = /(change|replace).?(me|this)|placeholder|example|password|secret/i;
const REPETITION_PATTERN = /(.{8}).*\1/;
const SEQUENCE_PATTERN = /12345678|abcdefgh|qwertyui/i;
/** Letters of one case and punctuation, with digits at most at the end. */
const PHRASE_PATTERN = /^([a-z\W_]+|[A-Z\W_]+)\d*$/;

const WEAK_SECRET = 'must be 32 or more random characters; generate one with `openssl rand -hex 32`';
const INVALID_PORT = 'must be a number from 1 to 65535';

const portSchema = z.coerce
  .number(INVALID_PORT)
  .int(INVALID_PORT)
  .min(1, INVALID_PORT)
  .max(65_535, INVALID_PORT);

export const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((url) => url.replace(/\/+$/, ''));

const addressOrRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** A `/0` range would let any client choose its own address, and so evade the rate limits. */
function isProxyList(list: string): boolean {
  const entries = list.split(',').map((entry) => entry.trim());
  return entries.every((entry) => addressOrRangeSchema.safeParse(entry).success && !entry.endsWith('/0'));
}

function isOrigin(url: string): boolean {
  const { href, origin } = new URL(url);
  return href === `${origin}/`;
}

/** A heuristic: it detects typed and copied values, and cannot prove that `secret` is random. */
function isStrongSecret(secret: string): boolean {
  const weakPatterns = [PLACEHOLDER_PATTERN, REPETITION_PATTERN, SEQUENCE_PATTERN, PHRASE_PATTERN];
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS &&
    !weakPatterns.some((pattern) => pattern.test(secret))
  );
}

export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_URL: httpUrlSchema.refine(
    isOrigin,
    'must have no path, query, fragment or credentials, like https://cards.example.com',
  ),
  TRUSTED_PROXIES: z
    .string()
    .refine(isProxyList, "must list your proxies' IP addresses or CIDR ranges, separated by commas")
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must be a redis:// or rediss:// URL' }).optional(),
  JWT_SECRET: z.string(WEAK_SECRET).refine(isStrongSecret, WEAK_SECRET),
  PASSWORD_HASH_COST: z.coerce.number().int().min(10).max(15).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be set to the sender address').includes('@', 'must contain an email address'),
  CARD_FORM_URL: httpUrlSchema,
  /** The production server has no default. */
  PHOTO_DIR: z.string().default('.data/photos'),
  MARKET_DATA_DIR: z.string().optional(),
  WEB_DIR: z.string().optional(),
  ...appLinkSettingsSchema.shape,
});
export type Settings = z.infer<typeof settingsSchema>;

/** Parses environment variables, treating an empty one as unset. Throws a `StartupError` that lists every problem. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
    { error: (issue) => (issue.input === undefined ? 'must be set' : undefined) },
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(['Correct these settings and start again:', ...problems].join('\n'));
}
