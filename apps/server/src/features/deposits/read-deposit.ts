import { getOwned } from '../../platform/api/own-routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { PaymentGateway } from '../../providers/index.ts';
import type { Services } from '../feature.ts';
import type { Deposit } from './tables.ts';

export function getDeposit(db: Db, id: string): Promise<Deposit> {
  return getOwned(db, 'deposits', id);
}

export function gatewayOf({ providers }: Services, deposit: Deposit): PaymentGateway | undefined {
  return providers.gateways.find(({ name }) => name === deposit.gateway);
}
