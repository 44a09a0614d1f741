import type { Answer } from '@goldsilver/client';
import { addDays, tehranDay } from '@goldsilver/domain/calendar';
import { useLingui } from '@lingui/react/macro';
import { Anchor, Text } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useGet } from '~/api/client';
import { DayInput, ExportButtons, Figures, Loaded, Mark, Panel, useFilters, useFormat } from '~/ui';
import { RecordBankMovement } from './record-bank-movement';

type Close = Answer<'get', '/operator/books/close'>;

function CloseTable({ lines }: Close): ReactNode {
  const { t } = useLingui();
  const { figure, text } = useFormat();
  const rows = lines.flatMap(({ label, asset, ledger, outside, difference, parts }) => [
    [
      <b key="label">
        {text(label)} ({asset === 'rial' ? t`rials` : t`g`})
      </b>,
      <b key="ledger">{figure(ledger ?? 0)}</b>,
      <b key="outside">{figure(outside ?? 0)}</b>,
      Number(difference) ? (
        <span key="difference" data-testid="difference">
          <Mark tone="bad">{figure(difference ?? 0)}</Mark>
        </span>
      ) : (
        <Mark key="difference" tone="good">{t`None`}</Mark>
      ),
    ],
    ...parts.map(({ batchId, ...part }) => [
      <Text key="label" ps="md" c="dimmed">
        {batchId ? (
          <Anchor
            inherit
            renderRoot={(props) => <Link {...props} to="/withdrawals" search={{ batchId }} />}
            data-testid="batch"
          >
            {text(part.label)}
          </Anchor>
        ) : (
          text(part.label)
        )}
      </Text>,
      ...[part.ledger, part.outside, part.difference].map((amount) => amount && figure(amount)),
    ]),
  ]);
  return <Figures head={[t`Item`, t`Ledger`, t`Outside record`, t`Difference`]} rows={rows} />;
}

function CloseOf({ day }: { day: string }): ReactNode {
  const { t } = useLingui();
  const [, setFilters] = useFilters();
  const tools = (
    <>
      <DayInput
        size="xs"
        w={130}
        aria-label={t`Date`}
        value={day}
        onChange={(next) => next && setFilters({ day: next })}
        data-testid="close-day"
      />
      <ExportButtons path="/operator/books/close" query={{ day }} />
      <RecordBankMovement day={day} />
    </>
  );
  return (
    <Panel title={useFormat().day(day)} testId="close" tools={tools}>
      <Loaded query={useGet('/operator/books/close', { query: { day } })}>
        {(close) => <CloseTable {...close} />}
      </Loaded>
    </Panel>
  );
}

/** It opens on the server's yesterday. */
export function DailyClose(): ReactNode {
  const [{ day }] = useFilters();
  return (
    <Loaded query={useGet('/prices')}>
      {({ now }) => <CloseOf day={day ?? addDays(tehranDay(new Date(now)), -1)} />}
    </Loaded>
  );
}
