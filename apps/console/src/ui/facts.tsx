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

interface Grid {
  head: string[];
  rows: ReactNode[][];
}

/** In a narrow window each row stacks, and `data-label` stands beside its cell. */
export function SmallTable({ head, rows }: Grid): ReactNode {
  return (
    <Table className="stacks">
      <Table.Thead>
        <Table.Tr>
          {head.map((label) => (
            <Table.Th key={label}>{label}</Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {[...rows.entries()].map(([place, cells]) => (
          <Table.Tr key={place}>
            {head.map((label, column) => (
              <Table.Td key={label} data-label={column > 0 ? label : undefined}>
                {cells[column]}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

/** A table whose first column names the rows, and whose others are figures. */
export function Figures(grid: Grid): ReactNode {
  return (
    <div className="figures">
      <SmallTable {...grid} />
    </div>
  );
}
