// A worker process: bcrypt is slow by design, and a burst of sign-ins would otherwise take the CPU from bids.
import bcrypt from 'bcrypt';
import { serveCalls } from '../../platform/worker-process';

export type PasswordCall = { password: string; cost: number } | { password: string; passwordHash: string };

serveCalls((call: PasswordCall) =>
  'cost' in call ? bcrypt.hash(call.password, call.cost) : bcrypt.compare(call.password, call.passwordHash),
);
