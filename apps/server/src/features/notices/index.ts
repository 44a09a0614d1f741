import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { sendAlerts } from './send-alerts.ts';

export const notices: Feature = { name: 'notices', routes, jobs: [sendAlerts] };
