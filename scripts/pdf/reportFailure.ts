/** Prints `message` on stderr and sets a non-zero exit code. */
export function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

export function reportRefusedFile(filePath: string, error: unknown): void {
  const cause = error instanceof Error ? error.message : String(error);
  reportFailure(`${filePath}: ${cause}`);
}
