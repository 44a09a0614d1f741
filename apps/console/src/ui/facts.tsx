import { Table } from '@mantine/core';
import type { ReactNode } from 'react';

/** A passbook page: each label at the start, and its value at the end. A row with no value is left out. */
export function Facts({ rows }: { rows: [label: string, value: ReactNode][] }): ReactNode {
  return (
    <dl className="facts">
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label} className="ruled">
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

/** A small table whose first column names the rows, and whose others are figures. */
export function Figures({ head, rows }: { head: string[]; rows: ReactNode[][] }): ReactNode {
  return (
    <div className="figures">
      <Table data={{ head, body: rows }} />
    </div>
  );
}
