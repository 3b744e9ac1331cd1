import type { Endpoint, EndpointInput } from '@lca/contract/endpoint';
import { signUpBuyer, type Account } from '../../api-actions';
import type { Environment } from '../../environment';

/** Who may make a row's request. `owner` also covers requests that need a role, such as VIP or moderator. */
export type Audience = 'anyone' | 'user' | 'owner';

export interface RouteRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  formData?: FormData;
}

export interface RouteRow {
  name: string;
  endpoint: Endpoint;
  audience: Audience;
  /** Creates fresh data, and returns a request that succeeds once for `owner`. */
  prepare: (environment: Environment) => Promise<RouteRequest & { owner: Account }>;
}

/** `owner` is a new account with an address and a card. Return another as `owner` to replace it. */
export type BuildInput<Input> = (
  owner: Account & { password: string },
  environment: Environment,
) => (Input & { owner?: Account }) | Promise<Input & { owner?: Account }>;

export function defineRow<E extends Endpoint>(
  audience: Audience,
  endpoint: E,
  buildInput: BuildInput<NoInfer<EndpointInput<E>>>,
): RouteRow {
  return {
    name: `${endpoint.method} ${endpoint.path}`,
    endpoint,
    audience,
    async prepare(environment) {
      const owner = await signUpBuyer(environment.url);
      return { owner, ...((await buildInput(owner, environment)) as RouteRequest) };
    },
  };
}

/** Rows for endpoints that take the same input, or none. */
export function defineRows(
  audience: Audience,
  endpoints: Endpoint[],
  buildInput: BuildInput<RouteRequest> = () => ({}),
): RouteRow[] {
  return endpoints.map((endpoint) => defineRow(audience, endpoint, buildInput as BuildInput<never>));
}

export function toIdParams({ id }: { id: string }): { params: { id: string } } {
  return { params: { id } };
}

export function getFirst<Item>(items: Item[]): Item {
  const [item] = items;
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** Sends `request` unvalidated, and resolves to the response's status once its body has arrived. */
export async function sendRouteRequest(
  serverUrl: string,
  { method, path }: Endpoint,
  request: RouteRequest,
  token?: string,
): Promise<number> {
  const encodeValue = (value: unknown): string =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value ?? null)).toWellFormed());
  const pathname = path.replace(/:(\w+)/g, (_match, name: string) => encodeValue(request.params?.[name]));
  const queryString = Object.entries(request.query ?? {})
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');
  const response = await fetch(`${serverUrl}${pathname}?${queryString}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(request.body !== undefined && { 'content-type': 'application/json' }),
    },
    body: request.formData ?? JSON.stringify(request.body),
  });
  await response.arrayBuffer();
  return response.status;
}
