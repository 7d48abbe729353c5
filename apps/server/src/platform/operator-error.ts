/** Something that whoever runs the server can put right. The command prints it as one line, with no stack. */
export class OperatorError extends Error {}

/** For `catch`: says what could not be done, followed by the words of the deepest cause. */
export function explainAs(problem: string) {
  return function explain(error: NodeJS.ErrnoException): never {
    if (error instanceof OperatorError) throw error;
    if (error.cause instanceof Error) explain(error.cause);
    throw new OperatorError(`${problem}: ${error.message || error.code}`, { cause: error });
  };
}
