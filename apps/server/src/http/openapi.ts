import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

const problem = z
  .looseObject({ status: z.int(), code: z.string(), detail: z.string(), field: z.string().optional() })
  .meta({ id: 'Problem' });

const requestId = z.object({
  'Idempotency-Key': z.uuid().meta({ description: 'The same id and request give the first answer again' }),
});
const headers = {
  'request-id': requestId,
  confirmation: requestId.extend({
    'X-Pin': z.string().optional(),
    'X-Signature': z.string().optional().meta({ description: 'In place of the PIN, after enrolling biometrics' }),
  }),
};

/** Adds what a route's `config` implies: its security, its command headers and the problem answer. */
const transform: SwaggerTransform = (input) => {
  const { access, needs, form } = input.route.config ?? {};
  const audience = typeof access === 'string' ? 'customer' : 'operator';
  const schema = {
    ...input.schema,
    ...(needs && { headers: headers[needs] }),
    ...(form && { body: form, consumes: ['multipart/form-data'] }),
    security: access === 'visitor' ? [] : [{ [audience]: [] }],
    'x-access': access,
    response: {
      ...(input.schema?.response as object),
      default: { description: 'A refusal', content: { 'application/problem+json': { schema: problem } } },
    },
  };
  return jsonSchemaTransform({ ...input, schema });
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gold Silver Trading', version: '1' },
      components: { securitySchemes: { customer: bearer, operator: bearer } },
    },
    transform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
