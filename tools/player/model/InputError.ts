/** Rejects an input. The reader sees `message`, so it is Polish and names the cause. */
export class InputError extends Error {
  /** The key of the field under which the message appears. */
  readonly fieldName?: string;

  constructor(message: string, fieldName?: string) {
    super(message);
    this.name = 'InputError';
    this.fieldName = fieldName;
  }
}

/** Returns the InputError that `action` throws, or else its result. */
export function catchInputError<Result>(
  action: () => Result,
): Result | InputError {
  try {
    return action();
  } catch (error) {
    if (error instanceof InputError) {
      return error;
    }
    throw error;
  }
}

/** Adds a message prefix or a field name to an InputError from `action`. */
export function addErrorContext<Result>(
  {prefix, fieldName}: {prefix?: string; fieldName?: string},
  action: () => Result,
): Result {
  const result = catchInputError(action);
  if (!(result instanceof InputError)) {
    return result;
  }
  const {message} = result;
  throw new InputError(
    prefix
      ? `${prefix}: ${message[0].toLowerCase()}${message.slice(1)}`
      : message,
    fieldName ?? result.fieldName,
  );
}
