const STATUS_CODES = {
  invalidGrant: 400,
  unauthorized: 401,
  unknownCursor: 409,
  erased: 410,
  tooLarge: 413,
  tooMany: 429,
};

/** A request that the server declines. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: keyof typeof STATUS_CODES,
    readonly headers: Record<string, number> = {},
  ) {
    super(code);
    this.statusCode = STATUS_CODES[code];
  }
}
