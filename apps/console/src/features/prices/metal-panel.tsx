import { tehranDay } from '@goldsilver/domain/calendar';
import { formatTime } from '@goldsilver/domain/format';
import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api, useGet } from '~/api/client';
import { Form, Loaded, Panel, Pills, useFormat, useMetalNames } from '~/ui';
import { Chart } from '~/ui/chart';

export function MetalPanel({ metal }: { metal: Metal }): ReactNode {
  const { t } = useLingui();
  const { day, moment, language } = useFormat();
  const ranges = { '1D': t`Day`, '1W': t`Week`, '1M': t`Month`, '1Y': t`Year` };
  const [range, setRange] = useState<keyof typeof ranges>('1M');
  const [state, setState] = useState<string>();
  const candles = useGet('/prices/{metal}/candles', { path: { metal }, query: { range } });

  function tick(at: string): string {
    if (range === '1D') return formatTime(new Date(at), language);
    return range === '1W' ? moment(at) : day(tehranDay(new Date(at)));
  }

  return (
    <Panel
      title={useMetalNames()[metal]}
      testId={`price-${metal}`}
      tools={<Pills label={t`Period`} choices={ranges} value={range} onChange={setRange} testId="range" />}
    >
      <Loaded query={candles}>
        {({ items }) => (
          <Chart
            label={t`Customer sells at`}
            colour={metal}
            points={items.map(({ t: at, close }) => ({ at: tick(at), value: close }))}
          />
        )}
      </Loaded>
      <Form
        wide
        label={t`Publish`}
        fields={{
          buy: { label: t`Customer buys at`, kind: 'rial', hint: t`Rials for one gram` },
          sell: { label: t`Customer sells at`, kind: 'rial', hint: t`Rials for one gram` },
        }}
        send={({ buy, sell }) =>
          api.post('/operator/prices', { body: { metal, buy: Number(buy), sell: Number(sell) } })
        }
        onEdit={() => setState(undefined)}
        onDone={(answer) => setState(answer.state)}
      />
      {state ? (
        <Text role="status" c={state === 'held' ? 'var(--loss)' : 'var(--gain)'} data-testid={state}>
          {state === 'held' ? t`Held for another operator to check.` : t`The price is published.`}
        </Text>
      ) : null}
    </Panel>
  );
}
