import { useLingui } from '@lingui/react/macro';
import { Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  opened: boolean;
  title: string;
  wide?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ wide, children, ...modal }: Props): ReactNode {
  const { t } = useLingui();
  const closeButton = { 'aria-label': t`Close`, 'data-testid': 'close-dialog' };
  return (
    <Modal
      {...modal}
      centered
      size={wide ? 780 : 480}
      closeOnClickOutside={false}
      closeButtonProps={closeButton}
      transitionProps={{ duration: 0 }}
    >
      <Stack gap="sm">{children}</Stack>
    </Modal>
  );
}
