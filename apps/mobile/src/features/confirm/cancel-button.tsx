import type { Proof } from '@goldsilver/client';
import type { ReactNode } from 'react';
import { useOnline } from '~/api/hooks';
import { Button } from '~/ui';
import { confirm } from './confirmation';

/** Cancelling needs no PIN, so that a locked-out customer can still do it. */
export function CancelButton({
  label,
  sentence,
  send,
}: {
  label: string;
  sentence: string;
  send(proof: Proof): Promise<unknown>;
}): ReactNode {
  return (
    <Button
      kind="danger"
      label={label}
      disabled={!useOnline()}
      onPress={() => confirm({ title: label, sentence, send, needsPin: false })}
      testID="cancel"
    />
  );
}
