import type { Schemas } from '@goldsilver/client';
import { t } from '@lingui/core/macro';
import { notifications } from '@mantine/notifications';
import { useSession } from '~/api/client';

export function announce(message: string): void {
  notifications.show({ color: 'var(--gain)', withCloseButton: false, message });
}

export function announceFailure(message: string): void {
  notifications.show({
    color: 'var(--loss)',
    autoClose: false,
    message,
    closeButtonProps: { 'aria-label': t`Close`, 'data-testid': 'dismiss' },
  });
}

/** Says what the server did. An answer may be, or hold, a proposal for a second operator. */
export function announceOutcome(result: unknown): void {
  const answer = result as { approval?: Schemas['Approval']; proposedBy?: string };
  const approval = answer.proposedBy ? (result as Schemas['Approval']) : answer.approval;
  if (approval?.state === 'failed') announceFailure(approval.note?.[useSession.getState().language] ?? '');
  else announce(approval?.state === 'pending' ? t`Sent for a second operator's approval.` : t`Done.`);
}
