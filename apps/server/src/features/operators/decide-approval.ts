import type { SignedInOperator } from '../../platform/api/routes.ts';
import { audit } from '../../platform/audit.ts';
import { isUnstorableValue } from '../../platform/database/errors.ts';
import type { Job } from '../../platform/jobs.ts';
import { alreadyDecided, forbidden, notFound, Refusal, unstorable } from '../../platform/refusal.ts';
import type { Approval, Services } from '../feature.ts';
import { requireRole } from './sessions.ts';
import { type ApprovalRow, approvalColumns } from './tables.ts';

type Verdict = { state: 'approved' } | { state: 'rejected'; reason: string };

function approvalOf({ features }: Services, kind: string): Approval {
  const approval = features.flatMap(({ approvals }) => approvals ?? []).find((candidate) => candidate.kind === kind);
  if (!approval) throw new Error(`No feature registers the approval ${kind}`);
  return approval;
}

/** Enqueued with the approval, so that a crash between the word and the change loses neither. */
export const applyApproval: Job<Services> = {
  name: 'operators.applyApproval',
  async run(services, id) {
    const row = await services.db.selectFrom('approvals').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    if (row.state !== 'approved' || !row.decided_by) return;
    const approval = approvalOf(services, row.kind);
    let result: Pick<ApprovalRow, 'state' | 'note'> = { state: 'applied', note: null };
    try {
      await approval.apply(services, approval.input.parse(row.input), {
        kind: 'operator',
        actorId: row.decided_by,
        requestId: id,
      });
    } catch (error) {
      const refusal = isUnstorableValue(error) ? unstorable() : error;
      if (!(refusal instanceof Refusal) || refusal.status >= 500) throw error;
      result = { state: 'failed', note: refusal.text };
    }
    await services.db.updateTable('approvals').set(result).where('id', '=', id).execute();
  },
};

/** The proposer can withdraw a proposal, but only someone else can approve it. */
export async function decideApproval(
  services: Services,
  id: string,
  operator: SignedInOperator,
  verdict: Verdict,
): Promise<ApprovalRow> {
  const { db, clock, jobs } = services;
  const now = clock.now();
  await db.transaction().execute(async (trx) => {
    const row = await trx
      .selectFrom('approvals')
      .select(approvalColumns)
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    const approves = verdict.state === 'approved';
    if (row.proposed_by !== operator.id) requireRole(operator.role, approvalOf(services, row.kind).roles);
    else if (approves)
      throw forbidden({
        en: 'Another operator must approve this.',
        fa: 'این درخواست را باید اپراتور دیگری تأیید کند.',
      });
    if (row.state !== 'pending') {
      if (row.decided_by === operator.id && approves === (row.state !== 'rejected')) return;
      throw alreadyDecided();
    }
    const note = approves ? null : { en: verdict.reason, fa: verdict.reason };
    await trx
      .updateTable('approvals')
      .set({ state: verdict.state, decided_by: operator.id, decided_at: now, note })
      .where('id', '=', id)
      .execute();
    const action = approves ? 'operators.approve' : 'operators.reject';
    await audit(
      trx,
      {
        operatorId: operator.id,
        action,
        subjectId: id,
        before: { state: row.state },
        after: { ...verdict, summary: row.summary },
      },
      now,
    );
    if (approves) await jobs.enqueue(trx, applyApproval.name, id);
  });
  await jobs.run(applyApproval.name, id);
  return db.selectFrom('approvals').select(approvalColumns).where('id', '=', id).executeTakeFirstOrThrow();
}
