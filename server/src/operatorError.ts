/** A fault in how the server was set up or run. Its message says what to do, so no stack is shown. */
export class OperatorError extends Error {}

/** Runs an entry point, and ends the process with a short message when the operator can put the fault right. */
export async function runEntry(entry: () => Promise<void>): Promise<void> {
  try {
    await entry();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
