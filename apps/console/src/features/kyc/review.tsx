import { useLingui } from '@lingui/react/macro';
import { Button, Kbd, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, type Column, type Item, Panel, RowContext, RowFacts, useCommonFields, useKey } from '~/ui';
import { Photo } from './photo';

const REPEATED_IN_DIALOG = ['fullName', 'nationalId', 'mobileOwner', 'warning'];

function Step({
  label,
  hotkey,
  testId,
  onPress,
}: {
  label: string;
  hotkey: string;
  testId: string;
  onPress(): void;
}): ReactNode {
  useKey(`Key${hotkey}`, onPress);
  return (
    <Button
      onClick={onPress}
      rightSection={<Kbd aria-hidden>{hotkey}</Kbd>}
      aria-keyshortcuts={hotkey}
      data-testid={testId}
    >
      {label}
    </Button>
  );
}

export function Review({
  columns,
  item,
  onStep,
}: {
  columns: Column[];
  item: Item;
  onStep(by: 1 | -1): void;
}): ReactNode {
  const { t } = useLingui();
  const { reason } = useCommonFields();
  const { id, fullName, earlierReviewId } = item;
  const suggestions = [
    t`The ID card cannot be read.`,
    t`The face does not match the ID card.`,
    t`The details do not match the ID card.`,
  ];
  const tools = (
    <RowContext value={{ item, columns: columns.filter(({ key }) => REPEATED_IN_DIALOG.includes(key)) }}>
      <Step label={t`Previous`} hotkey="K" testId="previous" onPress={() => onStep(-1)} />
      <Step label={t`Next`} hotkey="J" testId="next" onPress={() => onStep(1)} />
      <Action
        key={`reject ${id}`}
        hotkey="R"
        testId="reject"
        label={t`Reject`}
        fields={{ reason: { ...reason, suggestions, hint: t`The customer sees this.` } }}
        send={(body) => api.post('/operator/kyc/{id}/reject', { path: { id }, body })}
      />
      <Action
        key={`verify ${id}`}
        main
        hotkey="V"
        testId="verify"
        label={t`Verify`}
        send={() => api.post('/operator/kyc/{id}/verify', { path: { id } })}
      />
    </RowContext>
  );
  return (
    <Panel title={fullName ?? ''} tools={tools} testId="review">
      <SimpleGrid cols={{ base: 1, sm: 2, lg: earlierReviewId ? 4 : 3 }} spacing="xl" verticalSpacing="md">
        <RowFacts item={item} columns={columns.filter(({ key }) => key !== 'fullName' && key !== 'state')} />
        <Photo id={id} kind="idCard" label={t`ID card`} />
        <Photo id={id} kind="selfie" label={t`Selfie`} />
        {earlierReviewId ? (
          <Photo id={earlierReviewId} kind="selfie" label={t`The selfie that opened the account`} />
        ) : null}
      </SimpleGrid>
    </Panel>
  );
}
