import { Button } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import type { Filters } from './use-filters';

interface Props {
  label: string;
  to: string;
  search?: Filters;
  testId: string;
}

export function LinkButton({ label, to, search, testId }: Props): ReactNode {
  return (
    <Button renderRoot={(props) => <Link {...props} to={to} search={search} />} data-testid={testId}>
      {label}
    </Button>
  );
}
