import type { Endpoint, EndpointInput, EndpointOutput } from './endpoint';
import { ApiError, errorBodySchema } from './errors';

const JSON_TIMEOUT_MS = 30_000;
export const UPLOAD_TIMEOUT_MS = 180_000;
export const UNREACHABLE = {
  code: 'unreachable',
  message: "Can't reach the server. Check your connection and try again.",
};

type CallArguments<E extends Endpoint> = object extends EndpointInput<E> ? [] : [input: EndpointInput<E>];

export interface ApiClient {
  call: <E extends Endpoint>(endpoint: E, ...input: CallArguments<E>) => Promise<EndpointOutput<E>>;
}

export interface ApiClientOptions {
  serverUrl: string;
  token?: string | undefined;
  /** Observes the HTTP status of every call; 0 means that no response arrived. */
  onStatus?: (status: number) => void;
}

interface CallInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  formData?: FormData;
}

function buildPath(endpoint: Endpoint, { params = {}, query = {} }: CallInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null) searchParams.append(name, String(value));
  }
  const queryString = searchParams.toString();
  return queryString ? `${path}?${queryString}` : path;
}

async function sendRequest(
  { serverUrl, token }: ApiClientOptions,
  endpoint: Endpoint,
  input: CallInput,
): Promise<{ status: number; payload: unknown }> {
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (input.body !== undefined) headers['content-type'] = 'application/json';

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), input.formData ? UPLOAD_TIMEOUT_MS : JSON_TIMEOUT_MS);
  try {
    const response = await fetch(serverUrl + buildPath(endpoint, input), {
      method: endpoint.method,
      headers,
      body: input.formData ?? JSON.stringify(input.body),
      signal: controller.signal,
    });
    const isText = response.ok && endpoint.produces;
    return { status: response.status, payload: await (isText ? response.text() : response.json()) };
  } catch {
    // A network failure, a timeout, or a non-JSON page from a proxy or captive portal.
    return { status: 0, payload: UNREACHABLE };
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  return {
    async call<E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E>): Promise<EndpointOutput<E>> {
      const { status, payload } = await sendRequest(options, endpoint, (input ?? {}) as CallInput);
      options.onStatus?.(status);
      if (status === 200) return payload as EndpointOutput<E>;
      throw new ApiError(status, errorBodySchema.safeParse(payload).data ?? UNREACHABLE);
    },
  };
}
