/** Each prepared statement takes memory on every connection that has run it. */
const MAX_STATEMENT_COUNT = 1000;
/** Above this, a statement is a bulk write, whose text changes with its row count. */
const MAX_PARAMETER_COUNT = 40;

const namesByText = new Map<string, string>();
let issuedNameCount = 0;

/** The name under which `text` is prepared, or undefined when it is to be parsed and planned on each call. */
export function getStatementName(text: string, parameterCount: number): string | undefined {
  if (parameterCount > MAX_PARAMETER_COUNT) return undefined;
  if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT)
    namesByText.set(text, `statement_${++issuedNameCount}`);
  return namesByText.get(text);
}

/** Makes every connection prepare its statements again, under new names. */
export function resetStatementNames(): void {
  namesByText.clear();
}
