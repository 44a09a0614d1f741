import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export { type Address, addressLine, addressRequest, addressSchema, loadAddressSaver } from './address.ts';
export { parcelStates } from './parcel-states.ts';

export const addresses: Feature = { name: 'addresses', migrations, routes };
