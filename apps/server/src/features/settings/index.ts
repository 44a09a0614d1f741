import { requestsPerMinute } from '../../ledger/index.ts';
import type { Feature } from '../feature.ts';
import { settingChange } from './change-setting.ts';
import { routes } from './routes.ts';
import { dealerName, minimumAppVersion } from './settings.ts';

export { allSettings, findSetting } from './change-setting.ts';
export { dealerName } from './settings.ts';
export { spellSetting } from './spell-setting.ts';

export const settings: Feature = {
  name: 'settings',
  routes,
  approvals: [settingChange],
  settings: [dealerName, minimumAppVersion, requestsPerMinute],
};
