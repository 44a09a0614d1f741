import { t } from '@lingui/core/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Empty, Padded, Screen, useColours } from '~/ui';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Padded style={{ flex: 1, justifyContent: 'center', backgroundColor: useColours().ground }}>
      <Empty icon="warning" title={t`This screen could not be shown`} text={t`Your savings are not affected.`}>
        <Button label={t`Try again`} onPress={retry} testID="retry" />
      </Empty>
    </Padded>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title={t`Gold & Silver`} footer={<Button label={t`Go to Home`} to="/" testID="go-home" />}>
      <Empty icon="info" title={t`There is no such page`} />
    </Screen>
  );
}
