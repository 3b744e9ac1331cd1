import type { RateLimit } from '../../platform/rate-limit';

const message = 'Too many tries. Wait a few minutes and try again.';

export const SIGN_UPS_PER_IP: RateLimit = {
  name: 'sign-ups-per-ip',
  maxCount: 1000,
  windowSec: 900,
  message,
};
export const SIGN_INS_PER_IP: RateLimit = {
  name: 'sign-ins-per-ip',
  maxCount: 1000,
  windowSec: 900,
  message,
};
export const CODE_REQUESTS_PER_IP: RateLimit = {
  name: 'code-requests-per-ip',
  maxCount: 300,
  windowSec: 900,
  message,
};
export const CODE_REQUESTS_PER_EMAIL: RateLimit = {
  name: 'code-requests-per-email',
  maxCount: 5,
  windowSec: 900,
  message,
};

export const PASSWORD_FAILURES_PER_EMAIL: RateLimit = {
  name: 'password-failures-per-email',
  maxCount: 10,
  windowSec: 900,
  message: 'Too many tries. Wait a few minutes, or sign in with an emailed code.',
};

export const CODE_FAILURES_PER_EMAIL: RateLimit = {
  name: 'code-failures-per-email',
  maxCount: 30,
  windowSec: 24 * 3600,
  message: 'Too many wrong codes. Sign in with your password, or try again tomorrow.',
};
