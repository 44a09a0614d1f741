import type { Schemas } from '@goldsilver/client';
import { formatPercent } from '@goldsilver/domain/format';
import { type Metal, metals, toPercent } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { Group, SegmentedControl, SimpleGrid, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api, POLL_MS, useGet } from '~/api/client';
import { Action, Form, ImportButton, Page, Panel, useCommonFields, useFormat, Warning } from '~/ui';
import { Chart } from '~/ui/chart';
import { FeedHealth } from './feed-health';

type Scope = Schemas['Prices']['serviceHalts'][number]['scope'];
const ranges = ['1D', '1W', '1M', '1Y'] as const;

function MetalPanel({ metal, title }: { metal: Metal; title: string }): ReactNode {
  const { t } = useLingui();
  const { moment } = useFormat();
  const [range, setRange] = useState<(typeof ranges)[number]>('1D');
  const [state, setState] = useState<string>();
  const candles = useGet('/prices/{metal}/candles', { path: { metal }, query: { range } }).data?.items ?? [];
  const labels = { '1D': t`1D`, '1W': t`1W`, '1M': t`1M`, '1Y': t`1Y` };
  return (
    <Panel
      title={title}
      testId={`price-${metal}`}
      tools={
        <SegmentedControl
          size="xs"
          aria-label={t`Period`}
          value={range}
          onChange={setRange}
          data={ranges.map((value) => ({ value, label: labels[value] }))}
        />
      }
    >
      <Chart label={t`Sell`} points={candles.map(({ t: at, close }) => ({ at: moment(at), value: close }))} />
      <Form
        label={t`Publish`}
        fields={{
          buy: { label: t`The customer pays, per gram`, kind: 'rial' },
          sell: { label: t`The customer receives, per gram`, kind: 'rial' },
        }}
        send={({ buy, sell }) =>
          api.post('/operator/prices', { body: { metal, buy: Number(buy), sell: Number(sell) } })
        }
        onDone={(answer) => setState(answer.state)}
      />
      {state ? (
        <Text size="sm" role="status" data-testid={state}>
          {state === 'held' ? t`Held for another operator to check.` : t`Published`}
        </Text>
      ) : null}
    </Panel>
  );
}

export function PricesPage(): ReactNode {
  const { t } = useLingui();
  const [
    { figure, text, language },
    {
      metal: { choices: titles = {} },
    },
  ] = [useFormat(), useCommonFields()];
  const desk = useGet('/operator/prices', { refetchInterval: POLL_MS }).data;
  const scopes: Record<Scope, string> = {
    gold: t`Gold`,
    'gold.buy': t`Buying gold`,
    'gold.sell': t`Selling gold`,
    silver: t`Silver`,
    'silver.buy': t`Buying silver`,
    'silver.sell': t`Selling silver`,
    deposits: t`Deposits`,
    withdrawals: t`Withdrawals`,
    transfers: t`Transfers`,
    store: t`Store`,
    delivery: t`Deliveries`,
    facility: t`Facilities`,
  };
  const halt = (
    <Action
      main
      testId="halt"
      label={t`Halt`}
      fields={{
        scope: { label: t`What stops`, choices: scopes },
        fa: { label: t`Public notice, in Persian`, kind: 'long' },
        en: { label: t`Public notice, in English`, kind: 'long' },
      }}
      send={({ scope, ...body }) => api.put('/operator/halts/{scope}', { path: { scope: scope as Scope }, body })}
    />
  );
  return (
    <Page
      title={t`Prices`}
      tools={
        <>
          <ImportButton label={t`Import history`} url="/operator/prices/import" />
          {halt}
        </>
      }
    >
      {desk?.held.map(({ id, metal, buy, sell, lastSell }) => {
        const [name, prices, move] = [
          titles[metal],
          `${figure(buy)} / ${figure(sell)}`,
          formatPercent(toPercent(BigInt(sell - lastSell), BigInt(lastSell)) ?? '0', language),
        ];
        const question = t`${name} is paused: ${prices} is a move of ${move}.`;
        const review = (state: 'confirmed' | 'discarded'): Promise<unknown> =>
          api.post('/operator/prices/held/{id}', { path: { id }, body: { state } });
        return (
          <Warning key={id} testId="held-price">
            <Group>
              {question}
              <Action testId="confirm" label={t`Confirm`} question={question} send={() => review('confirmed')} />
              <Action testId="discard" label={t`Discard`} send={() => review('discarded')} />
            </Group>
          </Warning>
        );
      })}
      {desk?.halts.map(({ scope, notice }) => (
        <Warning key={scope} testId="active-halt">
          <Group>
            {`${scopes[scope]}: ${text(notice)}`}
            <Action
              testId="resume"
              label={t`End the halt`}
              send={() => api.delete('/operator/halts/{scope}', { path: { scope } })}
            />
          </Group>
        </Warning>
      ))}
      <FeedHealth />
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        {metals.map((metal) => (
          <MetalPanel key={metal} metal={metal} title={titles[metal] ?? metal} />
        ))}
      </SimpleGrid>
    </Page>
  );
}
