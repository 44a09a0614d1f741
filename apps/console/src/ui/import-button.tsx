import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Button, FileInput, Group, Modal, Stack, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { FileButton } from './action';
import { Form, fileBody } from './form';
import { Warning } from './page';
import { useFormat } from './use-format';

function Preview({ preview: { columns, rows, problems } }: { preview: Schemas['Import'] }): ReactNode {
  const { t } = useLingui();
  const { text, figure } = useFormat();
  const labelOf = (key: string): string =>
    columns
      .filter((column) => column.key === key)
      .map(({ label }) => text(label))
      .join();
  return (
    <>
      {problems.length > 0 ? (
        <Warning testId="import-problems">
          <Table.ScrollContainer minWidth={0} maxHeight={200}>
            <Table
              data={{
                head: [t`Row`, t`Column`, t`Why it is left out`],
                body: problems.map(({ row, column, detail }) => [figure(row), labelOf(column), detail]),
              }}
            />
          </Table.ScrollContainer>
        </Warning>
      ) : null}
      <Table.ScrollContainer minWidth={0} maxHeight={260}>
        <Table
          data={{
            head: columns.map(({ label }) => text(label)),
            body: rows.map((row) => columns.map(({ key }) => String(row[key] ?? ''))),
          }}
        />
      </Table.ScrollContainer>
    </>
  );
}

function ImportDialog({ url, note, onClose }: { url: string; note?: string; onClose(): void }): ReactNode {
  const { t } = useLingui();
  const { figure } = useFormat();
  const upload = async (file: File | undefined, dryRun: boolean, requestId?: string): Promise<Schemas['Import']> =>
    (await api.send('post', url, { body: fileBody(file), query: { dryRun }, requestId })).json();
  const preview = useMutation({ mutationFn: (file: File) => upload(file, true) });
  const [count, left] = [figure(preview.data?.rowCount ?? 0), figure(preview.data?.problemCount ?? 0)];
  function finish(): void {
    notifications.show({ color: 'teal', withCloseButton: false, message: note ?? t`Done.` });
    onClose();
  }
  return (
    <Stack>
      <Group align="end">
        <FileInput
          flex={1}
          label={t`A CSV or xlsx file`}
          placeholder={t`Choose`}
          onChange={(file) => file && preview.mutate(file)}
        />
        <FileButton label={t`Template`} path={`${url}/template`} testId="template" />
      </Group>
      <Warning>{preview.error?.message}</Warning>
      {preview.data ? (
        <>
          <Text
            size="sm"
            data-testid="import-summary"
          >{t`Good rows: ${count}. Left out: ${left}. Nothing changes until you accept.`}</Text>
          <Preview preview={preview.data} />
          {preview.data.rowCount > 0 ? (
            <Form
              label={t`Accept the good rows`}
              send={(_values, { requestId }) => upload(preview.variables, false, requestId)}
              onDone={finish}
            />
          ) : null}
        </>
      ) : null}
    </Stack>
  );
}

/** Every import: a template, a preview with problems by row, and only then the change. `note` is said afterwards. */
export function ImportButton({ label, url, note }: { label: string; url: string; note?: string }): ReactNode {
  const { t } = useLingui();
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <Button onClick={open} data-testid="import">
        {label}
      </Button>
      {opened ? (
        <Modal opened size="xl" onClose={close} title={label} closeButtonProps={{ 'aria-label': t`Close` }}>
          <ImportDialog url={url} note={note} onClose={close} />
        </Modal>
      ) : null}
    </>
  );
}
