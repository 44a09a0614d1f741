import type { Text } from '@goldsilver/domain/format';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { languageOf } from '../platform/api/routes.ts';
import { logSecurityEvent } from '../platform/api/security-events.ts';
import { isPassingFailure, isStorageFull, isUnstorableValue } from '../platform/database/errors.ts';
import { invalidRequest, Refusal, refuse, tooLarge, unavailable, unstorable } from '../platform/refusal.ts';

export const MAX_JSON_BYTES = 64 * 1_024;

const SHUT_OUT = [401, 403, 429];

const unreadable: Text = { en: 'The request could not be read.', fa: 'قالب درخواست نادرست است.' };

function toRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge(
      { en: 'A request can be 64 KB at most.', fa: 'حجم درخواست حداکثر ۶۴ کیلوبایت است.' },
      { maxBytes: MAX_JSON_BYTES },
    );
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return invalidRequest('body', { en: `${unreadable.en} ${error.message}`, fa: unreadable.fa });
  }
  if (isUnstorableValue(error)) return unstorable();
  if (isStorageFull(error)) {
    return refuse(503, 'storage_full', {
      en: 'The server has no room for files just now, so nothing was saved. Try again later.',
      fa: 'فضای ذخیرهٔ فایل در سامانه پر شده است و چیزی ثبت نشد. کمی بعد دوباره تلاش کنید.',
    });
  }
  return isPassingFailure(error) ? unavailable() : undefined;
}

function bug(): Refusal {
  return refuse(500, 'internal_error', {
    en: 'Something went wrong on our side. Try again: nothing will be done twice.',
    fa: 'خطایی در سامانه رخ داد. دوباره تلاش کنید؛ هیچ درخواستی دو بار انجام نمی‌شود.',
  });
}

/** Every failure leaves as `application/problem+json`, with its detail in the caller's language. */
export function sendProblem(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = toRefusal(error as FastifyError);
  if (refusal !== error && (!refusal || refusal.status >= 500)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  const { status, code, text, figures } = refusal ?? bug();
  if (SHUT_OUT.includes(status)) logSecurityEvent(request, code);
  if (figures.retryAfterSeconds) reply.header('retry-after', figures.retryAfterSeconds);
  const problem = { ...figures, status, code, detail: text[languageOf(request)] };
  return reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}
