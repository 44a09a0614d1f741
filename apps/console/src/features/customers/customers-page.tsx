import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { List, Page } from '~/ui';

export function CustomersPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Customers`}>
      <List url="/operator/customers" search={t`Mobile, name, national ID or tracking number`} />
    </Page>
  );
}
