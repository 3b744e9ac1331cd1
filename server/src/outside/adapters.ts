import { existsSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import * as z from 'zod';
import { StartupError } from '../platform/startup-error';
import type { Notifier } from './notifier';
import type { PaymentGateway } from './payment-gateway';
import type { TaxService } from './tax-service';

/** What the module named by `ADAPTERS_MODULE` exports. */
interface Adapters {
  gateway: PaymentGateway;
  notifier: Notifier;
  taxService?: TaxService;
}

export const adapterSettingsSchema = z.object({
  ADAPTERS_MODULE: z
    .string(
      'must name the module that exports your `gateway` and `notifier`; the server includes no payment processor or push service',
    )
    .refine(existsSync, 'names a file that does not exist'),
});

const methodSchema = z.custom((value) => typeof value === 'function');
const adaptersSchema = z.object({
  gateway: z.object({
    vault: methodSchema,
    charge: methodSchema,
    refund: methodSchema,
    lookup: methodSchema,
  }),
  notifier: z.object({ send: methodSchema }),
  taxService: z.object({ getTaxRate: methodSchema }).optional(),
});

export async function loadAdapters(modulePath: string): Promise<Adapters> {
  const adapters: unknown = await import(pathToFileURL(path.resolve(modulePath)).href).catch(
    (error: unknown) => {
      throw new StartupError(`ADAPTERS_MODULE (${modulePath}) could not be loaded: ${String(error)}`);
    },
  );
  const missingNames = adaptersSchema.safeParse(adapters).error?.issues.map((issue) => issue.path.join('.'));
  if (missingNames)
    throw new StartupError(`ADAPTERS_MODULE (${modulePath}) must export ${missingNames.join(', ')}.`);
  return adapters as Adapters;
}
