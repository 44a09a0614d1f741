import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { NextStep } from '~/features/identity/next-step';
import {
  act,
  Button,
  Heading,
  Hint,
  Icon,
  Inline,
  Padded,
  radius,
  Section,
  Stack,
  Stamp,
  space,
  Text,
  useColours,
  useCrowded,
  useFormat,
} from '~/ui';

/** The steps that make up each stage of the way to a first gram. */
const STAGES = [['pin'], ['verify', 'pending'], ['card', 'card-review'], ['deposit'], ['buy']];

function Progress({ stage }: { stage: number }): ReactNode {
  const { t } = useLingui();
  const [{ digits }, { ink, gold, line }] = [useFormat(), useColours()];
  const [number, count] = [digits(stage + 1), digits(STAGES.length)];
  return (
    <Stack gap="s">
      <Hint testID="progress">{t`Step ${number} of ${count} to your first gram`}</Hint>
      <Inline gap="xs">
        {STAGES.map(([name], index) => (
          <View
            key={name}
            style={{
              flex: 1,
              height: 6,
              borderRadius: 3,
              backgroundColor: index < stage ? ink : index === stage ? gold : line,
            }}
          />
        ))}
      </Inline>
    </Stack>
  );
}

function Seal({ step }: { step: NextStep }): ReactNode {
  return useCrowded() ? null : (
    <Stamp metal={step.action ? 'gold' : 'silver'}>
      <Icon name={step.icon} colour="onGold" />
    </Stamp>
  );
}

/** No taller than the place that the page keeps for it, so that the first prices do not jump. */
function Invitation({ step }: { step: NextStep }): ReactNode {
  const { plate } = useColours();
  return (
    <Pressable
      role="button"
      testID={`step-${step.name}`}
      onPress={() => act({ to: step.action?.to })}
      style={({ pressed }) => ({ backgroundColor: plate, borderRadius: radius.section, opacity: pressed ? 0.7 : 1 })}
    >
      <Inline style={{ minHeight: 70, paddingHorizontal: space.l, paddingVertical: space.s }}>
        <View style={{ flex: 1 }}>
          <Text bold colour="gold">
            {step.action?.label}
          </Text>
          <Hint colour="onPlate">{step.title}</Hint>
        </View>
        <Icon name="forward" colour="gold" />
      </Inline>
    </Pressable>
  );
}

/** What to do next. The step's test id is on its button, or on the card while there is only waiting to do. */
export function StepCard({ step }: { step: NextStep }): ReactNode {
  if (step.name === 'sign-in') return <Invitation step={step} />;
  const [stage, testID] = [STAGES.findIndex((names) => names.includes(step.name)), `step-${step.name}`];
  return (
    <Section testID={step.action ? undefined : testID}>
      <Padded gap="l">
        {stage < 0 ? null : <Progress stage={stage} />}
        <Inline>
          <Seal step={step} />
          <View style={{ flex: 1 }}>
            <Heading size="heading">{step.title}</Heading>
            <Hint>{step.text}</Hint>
          </View>
        </Inline>
        {step.action ? <Button {...step.action} testID={testID} /> : null}
      </Padded>
    </Section>
  );
}
