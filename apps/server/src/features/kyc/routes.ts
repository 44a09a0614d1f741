import { z } from 'zod';
import { done, wire } from '../../platform/api/fields.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { readForm, withUploads } from '../../platform/api/uploads.ts';
import { MAX_PHOTO_MEGABYTES } from '../../platform/files/pictures.ts';
import type { Services } from '../feature.ts';
import { operatorRoutes } from './operator-routes.ts';
import { kycForm, recoveryForm, submitReview } from './submit-review.ts';

export function routes(api: Api, services: Services): void {
  const { db } = services;

  withUploads(api, (uploads) => {
    uploads.post(
      '/kyc',
      route(
        'customer',
        'Send details and photos for verification',
        { response: { 200: z.object({ kycState: z.literal('pending') }) } },
        { form: kycForm },
      ),
      async (request) => {
        await submitReview(services, request.customer, {
          ...(await readForm(request, kycForm, MAX_PHOTO_MEGABYTES)),
          purpose: 'kyc',
        });
        return { kycState: 'pending' } as const;
      },
    );

    uploads.post(
      '/recovery',
      route(
        'any-device',
        'Ask for an identity review: a forgotten PIN, a new number, or unfreezing',
        { response: done },
        { form: recoveryForm },
      ),
      async (request) => {
        await submitReview(services, request.customer, await readForm(request, recoveryForm, MAX_PHOTO_MEGABYTES));
        return {};
      },
    );
  });

  api.get(
    '/recovery',
    route('any-device', "This session's latest recovery", {
      response: {
        200: z.object({ state: z.enum(['none', 'pending', 'verified', 'rejected']), note: wire.text.nullable() }),
      },
    }),
    async ({ customer }) => {
      const latest = db
        .selectFrom('identity_reviews')
        .select(['state', 'note'])
        .where('user_id', '=', customer.id)
        .where('session_id', '=', customer.sessionId)
        .where('purpose', '<>', 'kyc');
      return (await latest.orderBy('id', 'desc').executeTakeFirst()) ?? { state: 'none' as const, note: null };
    },
  );

  operatorRoutes(api, services);
}
