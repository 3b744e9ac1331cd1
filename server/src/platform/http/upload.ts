import multipart from '@fastify/multipart';
import { ApiError } from '@lca/contract/errors';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { getErrorCode } from '../startup-error';
import { createFieldError } from './errors';
import { assertStorableInput } from './storable-input';

interface Upload {
  bytes: Buffer;
  /** The text parts of the form, by name. */
  fields: Record<string, unknown>;
}

/** Adds `route` in a scope of its own, so that the multipart plugin's hooks run for no other route. */
export function addUploadRoute(http: FastifyInstance, route: RouteOptions): void {
  http.register(async (scope) => {
    await scope.register(multipart, { limits: { files: 1, fields: 10 } });
    scope.route(route);
  });
}

/** Reads a multipart request with one file. Refuses a file over `maxBytes` with 413. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  let bytes: Buffer | undefined;
  const fields: Upload['fields'] = {};
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes } })) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    if (getErrorCode(error) !== 'FST_REQ_FILE_TOO_LARGE')
      throw createFieldError('file', "We couldn't read that upload. Send one file.");
    throw new ApiError(413, {
      code: 'too_large',
      message: `That file is larger than ${maxBytes / 1024 / 1024} MB.`,
    });
  }
  if (!bytes) throw createFieldError('file', 'Choose a file.');
  assertStorableInput(fields);
  return { bytes, fields };
}
