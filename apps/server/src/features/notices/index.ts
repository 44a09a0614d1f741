import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { alertsPerDay, sendAlerts } from './send-alerts.ts';

export const notices: Feature = { name: 'notices', routes, settings: [alertsPerDay], jobs: [sendAlerts] };
