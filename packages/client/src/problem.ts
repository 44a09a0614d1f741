/** A refusal, with `message` already in the reader's language; or, with status 0, no answer at all. */
export class Problem extends Error {
  readonly status: number;
  readonly code: string;
  readonly figures: Record<string, unknown>;

  constructor({ status, code, detail, ...figures }: { status: number; code: string; detail: string }) {
    super(detail);
    this.status = status;
    this.code = code;
    this.figures = figures;
  }
}

/** Whether the request may or may not have been carried out, so that only the same request id is safe to send again. */
export function isUnknownOutcome(error: unknown): boolean {
  return !(error instanceof Problem) || error.status === 0 || error.status >= 500;
}

export function hasCode(error: unknown, ...codes: string[]): error is Problem {
  return error instanceof Problem && codes.includes(error.code);
}
