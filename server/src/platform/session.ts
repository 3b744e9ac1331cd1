/** The authenticated caller of a request or socket. */
export interface Session {
  id: string;
  userId: string;
  handle: string;
  role: 'user' | 'moderator';
}

/** Resolves to null for an invalid, expired or ended token. */
export type Authenticate = (token: string) => Promise<Session | null>;
