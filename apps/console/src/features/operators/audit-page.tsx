import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { List, Page } from '~/ui';

export function AuditPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Audit log`} about={t`Every operator's action. Nobody can change or remove a row.`}>
      <List url="/operator/audit" search={t`Operator, customer, setting or action`} />
    </Page>
  );
}
