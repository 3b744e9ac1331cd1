import { createFieldError } from './errors';

const MAX_NESTING_DEPTH = 16;

/** PostgreSQL cannot store NUL characters or unpaired surrogates. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/** Refuses unstorable text and deep nesting anywhere in `value`, so that no schema has to. */
export function assertStorableInput(value: unknown, path: string[] = []): void {
  if (typeof value === 'string' && !isStorableText(value)) {
    throw createFieldError(path.join('.'), "That text has a character we can't store.");
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_NESTING_DEPTH)
    throw createFieldError(path.join('.'), 'That request is nested too deeply.');
  for (const key of Object.keys(value)) {
    assertStorableInput(key, path);
    path.push(key);
    assertStorableInput((value as Record<string, unknown>)[key], path);
    path.pop();
  }
}
