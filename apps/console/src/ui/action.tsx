import { useLingui } from '@lingui/react/macro';
import { Button, Kbd, Text } from '@mantine/core';
import { type ReactNode, use, useRef, useState } from 'react';
import { announceOutcome } from './announce';
import { Dialog } from './dialog';
import { Form, type FormFields, type FormProps } from './form';
import { RowContext, RowFacts } from './row-facts';
import { Warning } from './states';
import { useKey } from './use-key';

interface Props<Fields extends FormFields, Result> extends FormProps<Fields, Result> {
  /** What will happen, said before it does. */
  question?: string;
  main?: boolean;
  hotkey?: string;
  testId: string;
}

/** A button that asks first, in a dialog that repeats the row it belongs to, and then says what the server did. */
export function Action<const Fields extends FormFields = Record<never, never>, Result = unknown>({
  question,
  main,
  hotkey,
  testId,
  onDone,
  ...form
}: Props<Fields, Result>): ReactNode {
  const { t } = useLingui();
  const row = use(RowContext);
  const [stage, setStage] = useState<'closed' | 'open' | 'leaving'>('closed');
  const typed = useRef(false);
  useKey(hotkey && `Key${hotkey}`, () => setStage('open'));

  function close(): void {
    typed.current = false;
    setStage('closed');
  }

  function finish(result: Result): void {
    close();
    announceOutcome(result);
    onDone?.(result);
  }

  return (
    <>
      <Button
        variant={main ? 'filled' : 'default'}
        onClick={() => setStage('open')}
        rightSection={hotkey && <Kbd aria-hidden>{hotkey}</Kbd>}
        aria-haspopup="dialog"
        aria-keyshortcuts={hotkey}
        data-testid={testId}
      >
        {form.label}
      </Button>
      <Dialog
        opened={stage !== 'closed'}
        title={form.label}
        wide={form.wide}
        onClose={() => (typed.current ? setStage('leaving') : close())}
      >
        {stage === 'leaving' && (
          <Warning
            testId="unsaved"
            tools={<Button onClick={close} data-testid="discard-typing">{t`Close without saving`}</Button>}
          >{t`What you typed is not saved yet.`}</Warning>
        )}
        {row && !form.wide ? (
          <div className="sunken">
            <RowFacts {...row} />
          </div>
        ) : null}
        {question ? <Text>{question}</Text> : null}
        <Form
          {...form}
          onDone={finish}
          onEdit={() => {
            typed.current = true;
          }}
        />
      </Dialog>
    </>
  );
}
