/** Makes the enclosing entry, workout or file unreadable. `message` is shown to the user. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(
    message: string,
    readonly lineNumber: number | null = null,
  ) {
    super(message);
  }
}

/** Ends the whole import, also inside a zip. `message` is shown to the user. */
export class FatalImportError extends Error {
  override readonly name = 'FatalImportError';
}

/** Returns the ImportError that `operation` throws instead of throwing it. */
export function catchImportError<Result>(operation: () => Result): Result | ImportError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof ImportError) return error;
    throw error;
  }
}
