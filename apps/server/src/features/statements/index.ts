import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';

export const statements: Feature = { name: 'statements', routes };
