import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { type Tone, toneColours } from './figures';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Revealed } from './scroller';
import { Text } from './text';
import { radius, space, useColours, useCrowded } from './theme';

export function Banner({
  tone = 'plain',
  icon,
  children,
  testID,
}: {
  tone?: Tone;
  icon?: IconName;
  children: ReactNode;
  testID?: string;
}): ReactNode {
  return (
    <Inline
      role={tone === 'bad' ? 'alert' : tone === 'good' ? 'status' : undefined}
      testID={testID}
      style={[
        { backgroundColor: useColours().sunken, borderRadius: radius.control, padding: space.m },
        useCrowded() && { flexDirection: 'column', alignItems: 'flex-start', gap: space.xs },
      ]}
    >
      <Icon
        name={icon ?? ({ good: 'done', bad: 'warning', waiting: 'clock', plain: 'info' } as const)[tone]}
        colour={toneColours[tone]}
        size={22}
      />
      <Text fill size="small" colour={tone === 'bad' ? 'loss' : 'ink'}>
        {children}
      </Text>
    </Inline>
  );
}

export function Failure({ error }: { error: Error | null | undefined }): ReactNode {
  return error ? (
    <Revealed>
      <Banner tone="bad" testID="failure">
        {error.message}
      </Banner>
    </Revealed>
  ) : null;
}

export function Empty({
  icon,
  title,
  text,
  children,
  testID = 'empty',
}: {
  icon: IconName;
  title: string;
  text?: string;
  children?: ReactNode;
  testID?: string;
}): ReactNode {
  return (
    <Stack testID={testID} style={{ paddingVertical: space.xxl }}>
      <View style={{ alignSelf: 'center', padding: space.l, borderRadius: 40, backgroundColor: useColours().sunken }}>
        <Icon name={icon} colour="goldText" size={36} />
      </View>
      <Text centre bold size="heading">
        {title}
      </Text>
      {text ? (
        <Text centre colour="muted">
          {text}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch(): unknown;
}

/** Data that is at hand is always shown. Without any, this is the offline, error or loading state. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  const { t } = useLingui();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused)
    return (
      <Empty
        testID="needs-network"
        icon="offline"
        title={t`This needs a connection`}
        text={t`It will load as soon as you are back online.`}
      />
    );
  if (query.error) {
    return (
      <Empty testID="load-error" icon="warning" title={t`This could not be loaded`} text={query.error.message}>
        <Button kind="plain" label={t`Try again`} onPress={query.refetch} testID="retry" />
      </Empty>
    );
  }
  return <Skeleton heights={[120, 64, 72]} />;
}

export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { t } = useLingui();
  const { sunken } = useColours();
  return (
    <Stack role="progressbar" aria-label={t`Loading`} testID="loading">
      {heights.map((height) => (
        <View key={height} style={{ height, borderRadius: radius.section, backgroundColor: sunken }} />
      ))}
    </Stack>
  );
}
