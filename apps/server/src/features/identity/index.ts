import type { Feature } from '../feature.ts';
import { authRoutes } from './auth-routes.ts';
import { keyUses } from './key-uses.ts';
import { operatorRoutes } from './operator-routes.ts';
import { profileRoutes } from './profile-routes.ts';
import * as settings from './settings.ts';
import { migrations } from './tables.ts';

export { createAuthorise, standingRefusal } from './authorise.ts';
export { pinUse, resetPinsUnder } from './key-uses.ts';
export { hashPin, noWrongPins } from './pin.ts';
export { createSessionCheck, newSecret, openSession, revokeSessions, trustDevice } from './sessions.ts';
export { codesPerAddress, codesPerDay } from './settings.ts';
export { kycStates, type User } from './tables.ts';
export {
  createUser,
  findUserByPhone,
  freezeAccount,
  getUser,
  holdUntil,
  loadFreeze,
  nameKeys,
  updateUser,
} from './users.ts';

export const identity: Feature = {
  name: 'identity',
  migrations,
  keyUses,
  settings: Object.values(settings),
  routes(api, services) {
    authRoutes(api, services);
    profileRoutes(api, services);
    operatorRoutes(api, services);
  },
  jobs: [
    {
      name: 'identity.forgetExpired',
      everySeconds: 3_600,
      async run({ db, clock }) {
        await db.deleteFrom('sign_in_codes').where('expires_at', '<', clock.now()).execute();
        await db.deleteFrom('attempts').where('resets_at', '<', clock.now()).execute();
      },
    },
  ],
};
