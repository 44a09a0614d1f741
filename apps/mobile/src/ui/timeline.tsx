import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Inline, Section } from './layout';
import { Hint, Text } from './text';
import { space, useColours } from './theme';
import { useFormat } from './use-format';

type Step = [label: string, at: string | null | undefined];

/** The stretch of line that leads to a step. There is none before the first, or after the last. */
function Rail({ to }: { to: Step | undefined }): ReactNode {
  const { gain, line } = useColours();
  return <View style={{ flex: 1, width: 2, backgroundColor: to && (to[1] ? gain : line) }} />;
}

function Stop({ reached }: { reached: boolean }): ReactNode {
  const { gain, outline } = useColours();
  return (
    <View style={{ padding: space.xs, borderRadius: space.m, backgroundColor: reached ? gain : outline }}>
      {reached ? <Icon name="check" colour="surface" size={16} /> : null}
    </View>
  );
}

/** Steps in order, along a line. Those with a time have happened. */
export function Timeline({ steps }: { steps: Step[] }): ReactNode {
  const { moment } = useFormat();
  return (
    <Section testID="timeline">
      <View style={{ paddingHorizontal: space.l, paddingVertical: space.s }}>
        {steps.map(([label, at], index) => (
          <Inline key={label} style={{ alignItems: 'stretch' }}>
            <View style={{ width: space.xl, alignItems: 'center' }}>
              <Rail to={index > 0 ? steps[index] : undefined} />
              <Stop reached={Boolean(at)} />
              <Rail to={steps[index + 1]} />
            </View>
            <View style={{ flex: 1, paddingVertical: space.s }}>
              <Text bold={Boolean(at)} colour={at ? 'ink' : 'muted'}>
                {label}
              </Text>
              {at ? <Hint>{moment(at)}</Hint> : null}
            </View>
          </Inline>
        ))}
      </View>
    </Section>
  );
}
