import { useLingui } from '@lingui/react/macro';
import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { useGet } from '~/api/client';
import { ExportButtons, Figures, Loaded, Panel, useFormat } from '~/ui';

export function Result(): ReactNode {
  const { t } = useLingui();
  const { figure, text } = useFormat();
  return (
    <Box maw={720}>
      <Panel title={t`Our result so far`} testId="result" tools={<ExportButtons path="/operator/books/result" />}>
        <Loaded query={useGet('/operator/books/result')}>
          {({ lines, totalRial }) => (
            <Figures
              head={[t`Item`, t`Amount (rials)`]}
              rows={[
                ...lines.map(({ label, rial }) => [text(label), figure(rial)]),
                [<b key="label">{t`Total`}</b>, <b key="total">{figure(totalRial)}</b>],
              ]}
            />
          )}
        </Loaded>
      </Panel>
    </Box>
  );
}
