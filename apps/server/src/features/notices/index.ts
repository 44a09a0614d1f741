import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { sendAlerts } from './send-alerts.ts';
import { alertsPerDay } from './settings.ts';

export const notices: Feature = { name: 'notices', routes, settings: [alertsPerDay], jobs: [sendAlerts] };
