import type { Input } from '@goldsilver/client';
import { addDays, tehranDay } from '@goldsilver/domain/calendar';
import { useLingui } from '@lingui/react/macro';
import { Button, Group, Stack, Tabs, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api, useGet } from '~/api/client';
import {
  Action,
  DayInput,
  Facts,
  List,
  Loaded,
  Page,
  Panel,
  useCommonFields,
  useFilters,
  useFormat,
  Warning,
} from '~/ui';

function Result(): ReactNode {
  const { t } = useLingui();
  const { figure, text } = useFormat();
  return (
    <Panel title={t`Our result so far, in rials`} testId="result">
      <Loaded query={useGet('/operator/books/result')}>
        {({ lines, totalRial }) => (
          <Facts
            rows={[
              ...lines.map(({ label, rial }) => [text(label), figure(rial)]),
              [<b key="label">{t`Total`}</b>, <b key="total">{figure(totalRial)}</b>],
            ]}
          />
        )}
      </Loaded>
    </Panel>
  );
}

function DailyClose(): ReactNode {
  const { t } = useLingui();
  const { figure, text } = useFormat();
  const [day, setDay] = useState(addDays(tehranDay(new Date()), -1));
  return (
    <Panel
      title={t`Daily close`}
      testId="close"
      tools={<DayInput name="day" aria-label={t`Date`} value={day} onChange={(next) => next && setDay(next)} />}
    >
      <Loaded query={useGet('/operator/books/close', { query: { day } })}>
        {({ lines }) => (
          <Facts
            head={[t`Item`, t`Ledger`, t`Outside`, t`Difference`]}
            rows={lines.map(({ label, ledger, outside, difference }) => [
              text(label),
              figure(ledger),
              figure(outside),
              /[1-9]/.test(difference) ? (
                <Text key="difference" size="sm" fw={700} c="var(--mantine-color-error)" data-testid="difference">
                  {figure(difference)}
                </Text>
              ) : (
                t`None`
              ),
            ])}
          />
        )}
      </Loaded>
    </Panel>
  );
}

function BankMovements(): ReactNode {
  const { t } = useLingui();
  const { amount, date } = useCommonFields();
  const kind = {
    label: t`Type`,
    choices: {
      gateway_settlement: t`Gateway settlement`,
      capital_in: t`Capital in`,
      capital_out: t`Capital out`,
      expense: t`Expense`,
      vat_paid: t`VAT paid`,
    },
  };
  return (
    <Stack>
      <Group>
        <Action
          main
          testId="record"
          label={t`Record a movement`}
          fields={{
            kind,
            amountRial: amount,
            day: { ...date, hint: t`For a settlement, the day of the deposits that it pays.` },
            reference: { label: t`Reference` },
          }}
          send={(body, command) =>
            api.post('/operator/books/bank', {
              ...command,
              body: body as Input<'post', '/operator/books/bank'>['body'],
            })
          }
        />
      </Group>
      <List url="/operator/books/bank" />
    </Stack>
  );
}

export function BooksPage(): ReactNode {
  const { t } = useLingui();
  const [{ tab = 'balances' }, setFilters] = useFilters();
  const check = useMutation({
    mutationFn: async () =>
      (await Promise.all([api.get('/operator/books/check'), api.get('/operator/books/seals')])).flatMap(
        ({ problems }) => problems,
      ),
  });
  const tabs: [string, string, ReactNode][] = [
    [
      'balances',
      t`Trial balance`,
      <List
        key="list"
        url="/operator/books/balances"
        fixed={{}}
        actions={({ id }) => (
          <Button
            size="compact-sm"
            onClick={() => setFilters({ tab: 'journal', account: id })}
            data-testid="statement"
          >{t`Statement`}</Button>
        )}
      />,
    ],
    ['journal', t`Journal`, <List key="list" url="/operator/books/journal" />],
    ['result', t`Result`, <Result key="result" />],
    ['bank', t`Bank movements`, <BankMovements key="bank" />],
    ['close', t`Daily close`, <DailyClose key="close" />],
  ];
  return (
    <Page
      title={t`Books`}
      tools={
        <Button
          variant="filled"
          loading={check.isPending}
          onClick={() => check.mutate()}
          data-testid="check-books"
        >{t`Check the books`}</Button>
      }
    >
      <Warning>{check.error?.message}</Warning>
      {check.data?.map((problem) => (
        <Warning key={problem}>
          <bdi>{problem}</bdi>
        </Warning>
      ))}
      {check.data?.length === 0 ? (
        <Text
          c="var(--gain)"
          role="status"
          data-testid="books-ok"
        >{t`Every balance and lock agrees with the postings, and no sealed day has changed.`}</Text>
      ) : null}
      <Tabs value={tab} onChange={(next) => setFilters({ tab: next ?? '' })} keepMounted={false}>
        <Tabs.List mb="xs">
          {tabs.map(([name, label]) => (
            <Tabs.Tab key={name} value={name} data-testid={`tab-${name}`}>
              {label}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {tabs.map(([name, , content]) => (
          <Tabs.Panel key={name} value={name}>
            {content}
          </Tabs.Panel>
        ))}
      </Tabs>
    </Page>
  );
}
