import type { Db } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/refusal.ts';
import type { PaymentGateway } from '../../providers/index.ts';
import type { Services } from '../feature.ts';
import type { Deposit } from './tables.ts';

export function getDeposit(db: Db, id: string): Promise<Deposit> {
  return db.selectFrom('deposits').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function gatewayOf({ providers }: Services, deposit: Deposit): PaymentGateway | undefined {
  return providers.gateways.find(({ name }) => name === deposit.gateway);
}
