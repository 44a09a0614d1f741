import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, ImportButton, List, Page, useCommonFields } from '~/ui';

export function HolidaysPage(): ReactNode {
  const { t } = useLingui();
  const { date } = useCommonFields();
  const tools = (
    <>
      <ImportButton label={t`Import`} url="/operator/holidays/import" />
      <Action
        main
        testId="add"
        label={t`Add a holiday`}
        fields={{ date, title: { label: t`Occasion` } }}
        send={(body) => api.post('/operator/holidays', { body })}
      />
    </>
  );
  return (
    <Page
      title={t`Holidays`}
      about={t`On these days and on Fridays, Paya has no cycle and the source market is shut.`}
      tools={tools}
    >
      <List
        url="/operator/holidays"
        actions={({ id }) => (
          <Action
            testId="remove"
            label={t`Remove`}
            send={() => api.delete('/operator/holidays/{day}', { path: { day: id } })}
          />
        )}
      />
    </Page>
  );
}
