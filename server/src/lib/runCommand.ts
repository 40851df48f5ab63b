/** A fault that the person at the terminal can fix, so it needs no stack trace. */
export class UsageError extends Error {}

export function runCommand(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof UsageError ? error.message : error);
    process.exit(1);
  });
}

/** Resolves on Ctrl-C or a supervisor's stop. */
export function stopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
