import { sql } from 'kysely';
import { countByKey, type KeyUse, sealedColumn } from '../../platform/key-uses.ts';
import { TOTP_PURPOSE } from './credentials.ts';

const openInvitations = sql`
  select setup_hash as made from operators where setup_expires_at > now() and disabled_at is null
  union all select input->>'setupHash' from approvals where state in ('pending', 'approved') and kind = 'operators.invite'`;

export const keyUses: KeyUse[] = [
  sealedColumn({ name: "operators' authenticators", table: 'operators', column: 'totp_secret', purpose: TOTP_PURPOSE }),
  {
    name: "operators' invitations",
    count: ({ db }) => countByKey(db, openInvitations),
    remedy: 'Have each one used, rejected or disabled. An approved one expires in three days.',
  },
];
