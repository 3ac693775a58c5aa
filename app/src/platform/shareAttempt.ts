/** All callers get the outcome of one attempt. After a failure, the next call tries again. */
export function shareAttempt<T>(attempt: () => Promise<T>): () => Promise<T> {
  let outcome: Promise<T> | undefined;
  return () =>
    (outcome ??= attempt().catch((error: unknown) => {
      outcome = undefined;
      throw error;
    }));
}
