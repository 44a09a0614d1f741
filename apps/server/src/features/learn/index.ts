import type { Feature } from '../feature.ts';
import { articleRoutes } from './article-routes.ts';
import { consultationRoutes } from './consultation-routes.ts';
import { migrations } from './tables.ts';

export { addSlots } from './slots.ts';

export const learn: Feature = {
  name: 'learn',
  migrations,
  routes(api, services) {
    articleRoutes(api, services);
    consultationRoutes(api, services);
  },
};
