import { hasCode, isUnknownOutcome, type Proof } from '@goldsilver/client';
import { tomanInWords } from '@goldsilver/domain/format';
import { toLatinDigits } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { queries } from '~/api/client';
import { useMe, useOnline, useUnlocked } from '~/api/hooks';
import { newRequestId } from '~/api/request-id';
import { unlockSigner } from '~/device/biometrics';
import { Banner, Button, Failure, Hint, PinField, Revealed, Sheet, Stack, Text, useCrowded, useFormat } from '~/ui';
import { type Confirmation, confirm, useConfirmation } from './confirmation';
import { forgetPending, resolvePending, sendTracked } from './pending-request';

function showReceipt(address: string | undefined): void {
  void queries.invalidateQueries();
  if (address) router.push(address);
}

function ConfirmSheet({
  confirmation,
  userId,
  biometrics,
}: {
  confirmation: Confirmation;
  userId: string;
  biometrics: boolean;
}): ReactNode {
  const { title, sentence, amountRial, warning, needsPin = true, receiptPath } = confirmation;
  const { t } = useLingui();
  const { language } = useFormat();
  const [online, crowded] = [useOnline(), useCrowded()];
  const [pin, setPin] = useState('');
  // Kept while the outcome is unknown, so that trying again cannot do the work twice.
  const unanswered = useRef<string>(undefined);

  const attempt = useMutation({
    async mutationFn(proof: Omit<Proof, 'requestId'>): Promise<string | undefined> {
      // An earlier request that did go through is shown first: this one may be the customer repeating it.
      const earlier = unanswered.current ? undefined : await resolvePending(userId);
      if (earlier) return earlier;
      unanswered.current ??= newRequestId();
      const answer = await sendTracked(
        userId,
        { requestId: unanswered.current, receiptPath },
        confirmation.send,
        proof,
      );
      await forgetPending(userId);
      confirmation.onDone?.();
      return receiptPath && `${receiptPath}/${(answer as { id: string }).id}`;
    },
    onSuccess(receipt) {
      confirm(undefined);
      showReceipt(receipt);
    },
    onError(error) {
      if (isUnknownOutcome(error)) return;
      // The stored id stays until the next request resolves it, in case a copy of this one is still on its way.
      unanswered.current = undefined;
      setPin('');
      void queries.invalidateQueries();
      const next = confirmation.onRefused?.(error);
      if (next) confirm(next);
    },
  });

  async function askBiometrics(): Promise<void> {
    const sign = await unlockSigner(title);
    if (sign) attempt.mutate({ sign });
  }

  const unknown = attempt.isError && isUnknownOutcome(attempt.error);
  const ready = online && (!needsPin || pin.length === 6);
  const submit = (): unknown => ready && !attempt.isPending && attempt.mutate({ pin: toLatinDigits(pin) });
  return (
    <Sheet title={title} onClose={() => attempt.isPending || confirm(undefined)}>
      {warning ? (
        <Banner tone="waiting" testID="confirm-warning">
          {warning}
        </Banner>
      ) : null}
      <Stack gap="xs">
        <Text size="heading" testID="confirm-sentence">
          {sentence}
        </Text>
        {amountRial ? <Hint>{tomanInWords(amountRial, language)}</Hint> : null}
      </Stack>
      {unknown ? (
        <>
          <Revealed>
            <Banner
              tone="waiting"
              testID="confirm-unknown"
            >{t`We did not hear back, so we do not know yet whether this went through. Trying again is safe: it will never be done twice.`}</Banner>
          </Revealed>
          <Button
            label={t`Try again`}
            disabled={!online}
            onPress={() => attempt.mutate(attempt.variables)}
            testID="confirm-retry"
          />
        </>
      ) : (
        <>
          <Failure error={attempt.error} />
          {hasCode(attempt.error, 'wrong_pin', 'pin_locked') ? (
            <Button
              kind="quiet"
              label={t`I forgot my PIN`}
              to="/recovery?purpose=pin"
              onPress={() => confirm(undefined)}
              testID="forgot-pin"
            />
          ) : null}
          {needsPin && biometrics ? (
            <Button
              kind="plain"
              icon="fingerprint"
              label={t`Confirm with fingerprint or face`}
              disabled={!online || attempt.isPending}
              onPress={askBiometrics}
              testID="confirm-biometrics"
            />
          ) : null}
          {needsPin ? (
            <PinField
              label={t`Your six-digit PIN`}
              // With large text, the focus would scroll the sentence away before it is read.
              autoFocus={!biometrics && !crowded}
              value={pin}
              onChangeText={setPin}
              onSubmitEditing={submit}
              testID="confirm-pin"
            />
          ) : null}
          <Button
            label={t`Confirm`}
            disabled={!ready}
            busy={attempt.isPending}
            onPress={submit}
            testID="confirm-submit"
          />
        </>
      )}
    </Sheet>
  );
}

/** Mounted once. While no sheet is open, it finds out what became of a request whose answer was lost. */
export function Confirmations(): ReactNode {
  const { current, count } = useConfirmation();
  const [me, unlocked, online] = [useMe().data, useUnlocked(), useOnline()];
  const idleUserId = unlocked && online && !current ? me?.id : undefined;

  useEffect(() => {
    if (!idleUserId) return;
    resolvePending(idleUserId).then(
      (receipt) => receipt && showReceipt(receipt),
      () => undefined, // It is tried again before the next money request.
    );
  }, [idleUserId]);

  return current && me ? (
    <ConfirmSheet key={count} confirmation={current} userId={me.id} biometrics={me.biometrics} />
  ) : null;
}
