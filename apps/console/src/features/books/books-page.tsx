import { useLingui } from '@lingui/react/macro';
import { Button, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { LinkButton, List, Page, PageTabs, Warning } from '~/ui';
import { DailyClose } from './daily-close';
import { Journal } from './journal';
import { RecordBankMovement } from './record-bank-movement';
import { Result } from './result';

async function checkBooks(): Promise<string[]> {
  const reports = await Promise.all([api.get('/operator/books/check'), api.get('/operator/books/seals')]);
  return reports.flatMap(({ problems }) => problems);
}

function Findings({ problems }: { problems: string[] }): ReactNode {
  const { t } = useLingui();
  return problems.length > 0 ? (
    <Warning testId="books-wrong">
      {t`The books do not agree. Give these findings to whoever runs the server:`}
      <ul dir="auto">
        {problems.map((problem) => (
          <li key={problem}>{problem}</li>
        ))}
      </ul>
    </Warning>
  ) : (
    <Group c="var(--gain)" gap="xs" wrap="nowrap" role="status" data-testid="books-ok">
      <CircleCheck size={18} />
      <Text>{t`Every balance and lock agrees with the postings, and no sealed day has changed.`}</Text>
    </Group>
  );
}

export function BooksPage(): ReactNode {
  const { t } = useLingui();
  const check = useMutation({ mutationFn: checkBooks });
  const trialBalance = (
    <List
      plain
      url="/operator/books/balances"
      actions={({ account }) =>
        account &&
        account !== 'total' && (
          <LinkButton label={t`Statement`} to="." search={{ tab: 'journal', account }} testId="statement" />
        )
      }
    />
  );
  return (
    <Page
      title={t`Books`}
      tools={
        <Button loading={check.isPending} onClick={() => check.mutate()} data-testid="check-books">
          {t`Check the books`}
        </Button>
      }
    >
      <Warning>{check.error?.message}</Warning>
      {check.data ? <Findings problems={check.data} /> : null}
      <PageTabs
        tabs={[
          ['balances', t`Trial balance`, trialBalance],
          ['journal', t`Journal`, <Journal key="journal" />],
          ['result', t`Result`, <Result key="result" />],
          ['bank', t`Bank movements`, <List key="bank" url="/operator/books/bank" tools={<RecordBankMovement />} />],
          ['close', t`Daily close`, <DailyClose key="close" />],
        ]}
      />
    </Page>
  );
}
