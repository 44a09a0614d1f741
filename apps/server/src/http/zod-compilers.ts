import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import type { z } from 'zod';
import { validate } from '../platform/api/validate.ts';

const validator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (data) =>
    validate(schema, data, httpPart);

/** Parsing an answer drops whatever its schema does not name, so a stray column cannot leak. */
const serializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (data) =>
    JSON.stringify(schema.parse(data));

/** Given these, Fastify never loads Ajv. Its types describe only its own factories, hence the casts. */
export const zodCompilers = { buildValidator: () => validator as never, buildSerializer: () => serializer as never };
