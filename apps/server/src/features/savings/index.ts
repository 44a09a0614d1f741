import type { Feature } from '../feature.ts';
import { fireAlerts } from './fire-alerts.ts';
import { routes } from './routes.ts';
import { runPlans } from './run-plans.ts';
import { migrations } from './tables.ts';

export const savings: Feature = { name: 'savings', migrations, routes, jobs: [runPlans, fireAlerts] };
