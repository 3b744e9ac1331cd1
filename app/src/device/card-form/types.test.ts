import { expect, test } from 'vitest';
import { readCardToken } from './types';

const FORM_URL = 'https://pay.example.com/form';
const MESSAGE = JSON.stringify({ type: 'card_token', token: 'abc' });

test("a token from the form's origin is accepted", () => {
  expect(readCardToken(FORM_URL, 'https://pay.example.com', MESSAGE)).toBe('abc');
});

test.each(['https://pay.example.com.example.org', 'http://pay.example.com', 'null'])(
  'a token from %s is ignored',
  (origin) => {
    expect(readCardToken(FORM_URL, origin, MESSAGE)).toBeNull();
  },
);
