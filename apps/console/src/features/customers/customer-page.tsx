import { useLingui } from '@lingui/react/macro';
import { SimpleGrid } from '@mantine/core';
import { useParams } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useGet } from '~/api/client';
import { Loaded, Page } from '~/ui';
import { AccountSummary } from './account-summary';
import { CustomerActions } from './customer-actions';
import { CustomerNotes } from './customer-notes';
import { CustomerRecords } from './customer-records';

export function CustomerPage(): ReactNode {
  const { t } = useLingui();
  const path: { id: string } = useParams({ strict: false });
  const query = useGet('/operator/customers/{id}', { path });
  return (
    <Page title={query.data?.fullName ?? t`Customer`} tools={query.data && <CustomerActions customer={query.data} />}>
      <Loaded query={query}>
        {(customer) => (
          <>
            <SimpleGrid cols={{ base: 1, sm: 2, lg: 3 }}>
              <AccountSummary customer={customer} />
              <CustomerNotes customer={customer} />
            </SimpleGrid>
            <CustomerRecords key={customer.id} customer={customer} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
