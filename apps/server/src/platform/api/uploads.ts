import multipart from '@fastify/multipart';
import { formatDigits } from '@goldsilver/domain/format';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal, tooLarge } from '../refusal.ts';
import { saying } from './fields.ts';
import type { Api } from './routes.ts';
import { freeingRoom, roomFor } from './upload-room.ts';
import { parseOrRefuse } from './validate.ts';

export const MEGABYTE = 1_024 * 1_024;
const MAX_FILES = 2;

export const fileField = z
  .custom<Buffer>(Buffer.isBuffer, saying({ en: 'A file is missing.', fa: 'فایل فرستاده نشده است.' }))
  .meta({ type: 'string', format: 'binary' });

/** Only the routes declared here take files. The plugin adds hooks to every request in its scope, which others are spared. */
export function withUploads(api: Api, declare: (uploads: Api) => void): void {
  api.register(async (scope) => {
    await scope.register(multipart);
    scope.addHook('onRoute', (route) => {
      route.handler = freeingRoom(route.handler);
    });
    declare(scope as Api);
  });
}

function fileTooLarge(field: string, maxMegabytes: number): Refusal {
  const text = {
    en: `${field} is too large: a file can be ${maxMegabytes} MB at most.`,
    fa: `حجم فایل حداکثر ${formatDigits(maxMegabytes, 'fa')} مگابایت است.`,
  };
  return tooLarge(text, { field, maxMegabytes });
}

/** Reads a multipart body by `schema`. Nothing past the limit is kept in memory. */
export async function readForm<Value>(
  request: FastifyRequest,
  schema: z.ZodType<Value>,
  maxMegabytes: number,
): Promise<Value> {
  const limits = { fileSize: maxMegabytes * MEGABYTE, files: MAX_FILES, fields: 20, fieldSize: 4_096 };
  if (Number(request.headers['content-length']) > MAX_FILES * limits.fileSize + MEGABYTE)
    throw fileTooLarge('file', maxMegabytes);
  const keep = roomFor(request);
  const values = new Map<string, unknown>();
  let field = '';
  try {
    for await (const part of request.parts({ limits })) {
      field = part.fieldname;
      if (part.type !== 'file') {
        values.set(field, part.value);
        continue;
      }
      const chunks: Buffer[] = [];
      for await (const chunk of part.file) chunks.push(keep(chunk));
      if (part.file.truncated) throw fileTooLarge(field, maxMegabytes);
      values.set(field, Buffer.concat(chunks));
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // The parser's other errors, such as a cut-off body, carry no status.
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? fileTooLarge(field, maxMegabytes)
      : Object.assign(error as Error, { statusCode: 400 });
  }
  return parseOrRefuse(schema, Object.fromEntries(values));
}
