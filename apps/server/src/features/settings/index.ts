import { requestsPerMinute } from '../../ledger/index.ts';
import type { Feature } from '../feature.ts';
import { settingChange } from './change-setting.ts';
import { routes } from './routes.ts';
import { dealerName, minimumAppVersion } from './settings.ts';

export { dealerName } from './settings.ts';

export const settings: Feature = {
  name: 'settings',
  routes,
  approvals: [settingChange],
  settings: [dealerName, minimumAppVersion, requestsPerMinute],
};
