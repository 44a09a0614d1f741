import { useLingui } from '@lingui/react/macro';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { openFile } from '~/api/client';
import { announceFailure } from './announce';
import type { Filters } from './use-filters';

interface Source {
  path: string;
  query?: Filters;
}

export function FileButton({
  label,
  icon = <Download size={14} />,
  path,
  query,
  testId,
}: Source & { label: string; icon?: ReactNode; testId: string }): ReactNode {
  const open = useMutation({
    mutationFn: () => openFile(path, { query }),
    onError: ({ message }) => announceFailure(message),
  });
  return (
    <Button leftSection={icon} loading={open.isPending} onClick={() => open.mutate()} data-testid={testId}>
      {label}
    </Button>
  );
}

export function ExportButtons({ path, query, testId = 'export' }: Source & { testId?: string }): ReactNode {
  const { t } = useLingui();
  return Object.entries({ xlsx: t`Excel`, csv: 'CSV' }).map(([format, label]) => (
    <FileButton key={format} label={label} path={path} query={{ ...query, format }} testId={`${testId}-${format}`} />
  ));
}
