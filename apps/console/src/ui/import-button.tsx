import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Button, FileButton as FilePicker, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { Upload } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { api } from '~/api/client';
import { announce } from './announce';
import { Dialog } from './dialog';
import { FileButton } from './file-button';
import { Form, fileBody } from './form';
import { ImportPreview } from './import-preview';
import { Warning } from './states';

function Importer({ url, onDone }: { url: string; onDone(): void }): ReactNode {
  const { t } = useLingui();
  const forgetChoice = useRef<() => void>(null);
  const upload = async (file: File | undefined, dryRun: boolean, requestId?: string): Promise<Schemas['Import']> =>
    (await api.send('post', url, { body: fileBody(file), query: { dryRun }, requestId })).json();
  // Forgetting the choice lets the same file be chosen again once it is mended.
  const preview = useMutation({
    mutationFn: (file: File) => upload(file, true),
    onSettled: () => forgetChoice.current?.(),
  });
  return (
    <>
      <Text c="dimmed">{t`Choose an Excel or CSV file with the template's columns.`}</Text>
      <Group gap="xs">
        <FilePicker resetRef={forgetChoice} onChange={(file) => file && preview.mutate(file)}>
          {(picker) => (
            <Button
              {...picker}
              variant={preview.data ? 'default' : 'filled'}
              loading={preview.isPending}
              data-autofocus
              data-testid="choose-file"
            >{t`Choose a file`}</Button>
          )}
        </FilePicker>
        <Text flex={1} truncate>
          <bdi>{preview.variables?.name}</bdi>
        </Text>
        <FileButton label={t`Template`} path={`${url}/template`} testId="template" />
      </Group>
      <Warning>{preview.error?.message}</Warning>
      {preview.data ? <ImportPreview {...preview.data} /> : null}
      {preview.data?.rowCount ? (
        <Form
          label={t`Accept the good rows`}
          send={(_values, { requestId }) => upload(preview.variables, false, requestId)}
          onDone={onDone}
        />
      ) : null}
    </>
  );
}

/** Every import: a template, a preview with problems by row, and only then the change. `note` is said afterwards. */
export function ImportButton({ label, url, note }: { label: string; url: string; note?: string }): ReactNode {
  const { t } = useLingui();
  const [opened, { open, close }] = useDisclosure();
  function finish(): void {
    announce(note ?? t`Done.`);
    close();
  }
  return (
    <>
      <Button leftSection={<Upload size={14} />} onClick={open} aria-haspopup="dialog" data-testid="import">
        {label}
      </Button>
      <Dialog wide opened={opened} onClose={close} title={label}>
        <Importer url={url} onDone={finish} />
      </Dialog>
    </>
  );
}
