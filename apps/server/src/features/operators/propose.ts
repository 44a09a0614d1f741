import { isDeepStrictEqual } from 'node:util';
import { type Caller, requestIdReused } from '../../ledger/index.ts';
import { parseOrRefuse } from '../../platform/api/validate.ts';
import { audit } from '../../platform/audit.ts';
import { newId } from '../../platform/ids.ts';
import type { Approval, Services } from '../feature.ts';
import { type ApprovalView, approvalView } from './approval-view.ts';
import { approvalColumns } from './tables.ts';

/**
 * `json` is the proposal as `approval.input` reads it: from a route, `JSON.parse(request.rawBody)` with any ids added.
 * A retry must give the same `json`, so a summary that tells of the present state comes through `describe`.
 */
export function propose<Input>(
  { db, clock }: Services,
  approval: Approval<Input>,
  json: object,
  caller: Caller,
  describe: Approval<Input>['describe'] = approval.describe,
): Promise<ApprovalView> {
  const { kind } = approval;
  const summary = describe(parseOrRefuse(approval.input, json));
  const input = JSON.stringify(json);
  const now = clock.now();

  return db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('approvals')
      .values({
        id: newId(now),
        kind,
        input,
        summary,
        state: 'pending',
        proposed_by: caller.actorId,
        request_id: caller.requestId,
        proposed_at: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(approvalColumns)
      .executeTakeFirst();
    if (created) {
      await audit(
        trx,
        { operatorId: caller.actorId, action: 'operators.propose', subjectId: created.id, after: { kind, summary } },
        now,
      );
      return approvalView(created);
    }
    const first = await trx
      .selectFrom('approvals')
      .selectAll()
      .where('proposed_by', '=', caller.actorId)
      .where('request_id', '=', caller.requestId)
      .executeTakeFirstOrThrow();
    if (first.kind !== kind || !isDeepStrictEqual(first.input, JSON.parse(input))) throw requestIdReused();
    return approvalView(first);
  });
}
