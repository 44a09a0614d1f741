import { Paper, Table, type TableProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** A table on its own sheet, which scrolls sideways when the window is too narrow for it. */
export function Rows(table: TableProps): ReactNode {
  return (
    <Paper className="rows" tabIndex={0}>
      <Table verticalSpacing={5} horizontalSpacing={8} {...table} />
    </Paper>
  );
}
