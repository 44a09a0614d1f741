import type { Text } from '@goldsilver/domain/format';

export type Figures = Record<string, string | number | null>;

export interface RefusalParts {
  status: number;
  code: string;
  text: Text;
  figures: Figures;
}

/** A named "no", kept apart from bugs. A decision returns one; a route or query throws one. */
export class Refusal extends Error implements RefusalParts {
  readonly status: number;
  readonly code: string;
  readonly text: Text;
  readonly figures: Figures;

  constructor({ status, code, text, figures }: RefusalParts) {
    super(text.en);
    this.status = status;
    this.code = code;
    this.text = text;
    this.figures = figures;
  }
}

export function refuse(status: number, code: string, text: Text, figures: Figures = {}): Refusal {
  return new Refusal({ status, code, text, figures });
}

export function invalidRequest(field: string, text: Text): Refusal {
  return refuse(400, 'invalid_request', text, { field });
}

export function unstorable(): Refusal {
  return invalidRequest('body', {
    en: 'A value in the request cannot be stored.',
    fa: 'یکی از مقدارهای درخواست ذخیره‌شدنی نیست.',
  });
}

export function notFound(): Refusal {
  return refuse(404, 'not_found', { en: 'We could not find that.', fa: 'موردی با این مشخصات پیدا نشد.' });
}

export function unauthenticated(): Refusal {
  return refuse(401, 'unauthenticated', { en: 'Please sign in again.', fa: 'لطفاً دوباره وارد شوید.' });
}

export function forbidden(
  text: Text = { en: 'You are not allowed to do this.', fa: 'اجازهٔ انجام این کار را ندارید.' },
): Refusal {
  return refuse(403, 'forbidden', text);
}

export function tooLarge(text: Text, figures: Figures = {}): Refusal {
  return refuse(413, 'too_large', text, figures);
}

export function rateLimited(text: Text, retryAfterSeconds: number): Refusal {
  return refuse(429, 'rate_limited', text, { retryAfterSeconds });
}

export function unavailable(figures: Figures = {}): Refusal {
  const en = 'The service is busy or out of reach. Try again: nothing will be done twice.';
  const fa = 'سامانه شلوغ است یا در دسترس نیست. دوباره تلاش کنید؛ هیچ درخواستی دو بار انجام نمی‌شود.';
  return refuse(503, 'unavailable', { en, fa }, figures);
}

export function alreadyDecided(): Refusal {
  return refuse(422, 'already_decided', {
    en: 'This has moved on, and can no longer be changed that way.',
    fa: 'وضعیت این مورد تغییر کرده و این کار دیگر ممکن نیست.',
  });
}

/** For a job whose work someone else may have done first. A 503 is still thrown, so that the job is tried again. */
export function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof Refusal) || error.status >= 500) throw error;
}
