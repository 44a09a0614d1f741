import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { ScrollArea, Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Cell, type Column } from './cell';
import { useFormat } from './use-format';

/** By the API's conventions: an amount's name ends in its unit, and a price or a count is a number. */
function kindOf(key: string, value: unknown): Column['kind'] {
  if (key === 'date') return 'day';
  return typeof value === 'number' || /(Rial|Grams)$/.test(key) ? 'count' : 'text';
}

function Excerpt({ head, body }: { head: string[]; body: ReactNode[][] }): ReactNode {
  return (
    <ScrollArea.Autosize mah={220} type="auto" viewportProps={{ tabIndex: 0 }}>
      <Table data={{ head, body }} />
    </ScrollArea.Autosize>
  );
}

export function ImportPreview({ columns, rows, rowCount, problems, problemCount }: Schemas['Import']): ReactNode {
  const { t } = useLingui();
  const { text, figure } = useFormat();
  const labels = new Map(columns.map(({ key, label }) => [key, text(label)]));
  const [count, left] = [figure(rowCount), figure(problemCount)];
  return (
    <>
      {problems.length > 0 && (
        <div className="warning" data-testid="import-problems">
          <Title order={3} size="h6">{t`Rows left out: ${left}`}</Title>
          <Excerpt
            head={[t`Row`, t`Column`, t`Reason`]}
            body={problems.map(({ row, column, detail }) => [figure(row), labels.get(column), detail])}
          />
        </div>
      )}
      <div className="sunken" data-testid="import-rows">
        <Title order={3} size="h6" mt={4}>{t`Good rows: ${count}`}</Title>
        {rows.length > 0 && (
          <Excerpt
            head={[...labels.values()]}
            body={rows.map((row) =>
              columns.map((column) => (
                <Cell
                  key={column.key}
                  column={{ ...column, kind: kindOf(column.key, row[column.key]) }}
                  value={String(row[column.key] ?? '')}
                />
              )),
            )}
          />
        )}
      </div>
      <Text c="dimmed">{t`Nothing changes until you accept.`}</Text>
    </>
  );
}
