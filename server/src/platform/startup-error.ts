/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function rethrowListenError(error: unknown, host: string, port: number): never {
  switch (getErrorCode(error)) {
    case 'EADDRINUSE':
      throw new StartupError(
        `Port ${port} is in use: stop the program that holds it, or set PORT to another port.`,
      );
    case 'EACCES':
      throw new StartupError(`This user may not listen on port ${port}: set PORT to 1024 or above.`);
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
      throw new StartupError(`${host} is not an address of this machine: correct HOST or unset it.`);
    default:
      throw error;
  }
}

export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0));
    });
  }
}
