import { z } from 'zod';
import { checkBooks } from '../../ledger/index.ts';
import { route } from '../../platform/api/routes.ts';
import type { Feature } from '../feature.ts';

export const reports: Feature = {
  name: 'reports',
  routes(api, { db, features }) {
    api.get(
      '/operator/books/check',
      route(['finance'], 'Recompute the books', {
        response: { 200: z.object({ ok: z.boolean(), problems: z.array(z.string()) }) },
      }),
      () =>
        checkBooks(
          db,
          features.flatMap(({ books }) => books ?? []),
        ),
    );
  },
};
