import type { Language } from '@goldsilver/domain/format';
import { sql } from 'kysely';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import type { Api } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { findSetting, spellSetting } from '../settings/index.ts';
import { actionNames } from './audit-actions.ts';
import { words } from './audit-words.ts';
import { describeChange } from './describe-change.ts';
import { matchingEvents } from './search-audit-log.ts';

type Subject = [id: string | null, name: string | null];
type Change = [action: string, subjectId: string | null, stored: unknown];

const subjectName = sql`coalesce(
  (select concat_ws(chr(10), full_name, phone) from users where id = subject.row_id),
  (select name from operators where id = subject.row_id),
  (select sku from products where id = subject.row_id),
  (select serial::text from paya_batches where id = subject.row_id))`;

export function auditLogRoute(api: Api, services: Services): void {
  function spellSubject([id, name]: Subject, language: Language): string {
    const known = id && (findSetting(services, id)?.label ?? words.get(id.replace('/operator/', '')));
    return known ? known[language] : (name ?? '');
  }

  function spellChange([action, subjectId, stored]: Change, language: Language): string {
    const setting = action === 'settings.change' && findSetting(services, subjectId ?? '');
    return setting ? spellSetting(setting, stored)[language] : describeChange(action, stored, language);
  }

  listRoute(api, services, {
    url: '/operator/audit',
    roles: ['compliance', 'finance'],
    summary: 'The audit log. `q` names an operator, a customer, a setting or an action, or is the id of a subject',
    columns: {
      at: column.time,
      operator: column.text('Operator', 'اپراتور'),
      action: column.choice('Action', 'اقدام', actionNames),
      subject: column.lines('Subject', 'موضوع', spellSubject),
      before: column.lines('Before', 'پیش از تغییر', spellChange),
      after: column.lines('After', 'پس از تغییر', spellChange),
      subjectId: column.hidden,
    },
    searched: true,
    source: async (q) => sql`select log.id, at, action, subject_id as "subjectId",
        (select name from operators where id = operator_id) as operator,
        jsonb_build_array(subject_id, ${subjectName}) as subject,
        jsonb_build_array(action, subject_id, before) as before, jsonb_build_array(action, subject_id, after) as after
      from audit_log log, lateral (select case when subject_id ~ '^[0-9a-f-]{36}$' then subject_id::uuid end as row_id) subject
      where ${q ? await matchingEvents(services, q) : true}`,
  });
}
