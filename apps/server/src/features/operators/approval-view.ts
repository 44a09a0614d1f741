import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import { type ApprovalRow, approvalStates } from './tables.ts';

export const approvalSchema = z
  .object({
    id: wire.id,
    kind: z.string(),
    summary: wire.text,
    state: z.enum(approvalStates),
    proposedBy: wire.id,
    proposedAt: wire.instant,
    decidedBy: wire.id.nullable(),
    decidedAt: wire.instant.nullable(),
    note: wire.text.nullable(),
  })
  .meta({ id: 'Approval' });

export type ApprovalView = z.infer<typeof approvalSchema>;

export function approvalView(row: ApprovalRow): ApprovalView {
  return {
    id: row.id,
    kind: row.kind,
    summary: row.summary,
    state: row.state,
    proposedBy: row.proposed_by,
    proposedAt: row.proposed_at.toISOString(),
    decidedBy: row.decided_by,
    decidedAt: row.decided_at?.toISOString() ?? null,
    note: row.note,
  };
}
