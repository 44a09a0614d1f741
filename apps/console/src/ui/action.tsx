import { useLingui } from '@lingui/react/macro';
import { Button, Kbd, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure, useHotkeys } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { openFile } from '~/api/client';
import { approvalIn, Form, type FormProps } from './form';
import type { FormField } from './form-input';
import { useFormat } from './use-format';

interface Props<Name extends string, Result> extends FormProps<Name, Result> {
  /** What will happen, said before it does. */
  question?: string;
  /** The page's main action. Others are small, to fit a row. */
  main?: boolean;
  hotkey?: string;
  testId: string;
}

/** A button that asks first, in a dialog, and then says what the server did. */
export function Action<Name extends string = never, Result = unknown>({
  question,
  main,
  hotkey,
  testId,
  onDone,
  ...form
}: Props<Name, Result>): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const [opened, { open, close }] = useDisclosure();
  useHotkeys(hotkey ? [[`Key${hotkey}`, open, { usePhysicalKeys: true }]] : []);

  function finish(result: Result): void {
    const approval = approvalIn(result);
    close();
    if (approval?.state === 'failed')
      notifications.show({ color: 'red', autoClose: false, message: approval.note && text(approval.note) });
    else
      notifications.show({
        color: 'teal',
        withCloseButton: false,
        message: approval?.state === 'pending' ? t`Sent for a second operator's approval.` : t`Done.`,
      });
    onDone?.(result);
  }

  return (
    <>
      <Button
        size={main ? 'sm' : 'compact-sm'}
        variant={main ? 'filled' : 'default'}
        onClick={open}
        rightSection={hotkey && <Kbd size="xs">{hotkey}</Kbd>}
        data-testid={testId}
      >
        {form.label}
      </Button>
      {opened ? (
        <Modal opened onClose={close} title={form.label} closeButtonProps={{ 'aria-label': t`Close` }}>
          <Stack>
            {question ? <Text size="sm">{question}</Text> : null}
            <Form {...form} onDone={finish} />
          </Stack>
        </Modal>
      ) : null}
    </>
  );
}

export function FileButton({
  label,
  path,
  query,
  testId,
}: {
  label: string;
  path: string;
  query?: Record<string, string | undefined>;
  testId: string;
}): ReactNode {
  const open = useMutation({
    mutationFn: () => openFile(path, { query }),
    onError: ({ message }) => notifications.show({ color: 'red', message }),
  });
  return (
    <Button size="compact-sm" loading={open.isPending} onClick={() => open.mutate()} data-testid={testId}>
      {label}
    </Button>
  );
}

export function useCommonFields(): Record<'reason' | 'metal' | 'grams' | 'amount' | 'date', FormField> {
  const { t } = useLingui();
  return {
    reason: { label: t`Reason`, kind: 'long' },
    metal: { label: t`Metal`, choices: { gold: t`Gold`, silver: t`Silver` } },
    grams: { label: t`Grams`, kind: 'code' },
    amount: { label: t`Amount (rials)`, kind: 'rial' },
    date: { label: t`Date`, kind: 'day' },
  };
}
