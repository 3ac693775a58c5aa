/** A command that the rules do not allow. Nothing was changed, and `code` says why. */
export class Refusal extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}
