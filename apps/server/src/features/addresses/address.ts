import { parsePhone, parsePostalCode } from '@goldsilver/domain/identifiers';
import { z } from 'zod';
import type { Changes } from '../../ledger/index.ts';
import { field, typed } from '../../platform/api/fields.ts';
import type { Db } from '../../platform/database/tables.ts';
import { idFor } from '../../platform/ids.ts';

export const addressRequest = z.object({
  recipient: field.text(100),
  phone: typed(parsePhone),
  province: field.text(50),
  city: field.text(50),
  line: field.text(300),
  postalCode: typed(parsePostalCode),
});
export const addressSchema = z
  .object({
    recipient: z.string(),
    phone: z.string(),
    province: z.string(),
    city: z.string(),
    line: z.string(),
    postalCode: z.string(),
  })
  .meta({ id: 'Address' });
export type Address = z.infer<typeof addressSchema>;

export function addressLine({ recipient, phone, province, city, line, postalCode }: Address): string {
  return [recipient, phone, province, city, line, postalCode].join('، ');
}

/** Returns what saves the address for next time, in the commit of the order that uses it. */
export async function loadAddressSaver(db: Db, userId: string, address: Address): Promise<(changes: Changes) => void> {
  const id = idFor(userId, addressLine(address));
  const known = await db.selectFrom('addresses').select('id').where('id', '=', id).executeTakeFirst();
  return (changes) =>
    known
      ? changes.update('addresses', { id }, { used_at: changes.now })
      : changes.insert('addresses', { id, user_id: userId, address, used_at: changes.now });
}
