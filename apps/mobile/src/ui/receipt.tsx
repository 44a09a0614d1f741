import { unitNames } from '@goldsilver/domain/format';
import { trackingNumber } from '@goldsilver/domain/tracking';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shareText } from '~/device/platform';
import { Button } from './button';
import type { Tone } from './figures';
import { Stamp } from './hallmark';
import { Icon } from './icon';
import { Section, Stack } from './layout';
import { OwnWords } from './own-words';
import { Row } from './row';
import { Hint, Text } from './text';
import { inGroups, useFormat } from './use-format';

/** A label and its text. One whose text is missing is left out. */
export type Fact = [label: string, text: string | null | undefined | false, testID?: string];

/** A sum has a quiet unit, as it has everywhere else. Any other fact may be what a person wrote. */
function FactText({ text }: { text: string }): ReactNode {
  const { language, unit } = useFormat();
  const ending = ` ${unitNames[unit][language]}`;
  if (!text.endsWith(ending)) return <OwnWords bold>{text}</OwnWords>;
  return (
    <Text bold>
      {text.slice(0, -ending.length)}
      <Hint>{ending}</Hint>
    </Text>
  );
}

export function Facts({ facts, title }: { facts: Fact[]; title?: string }): ReactNode {
  if (facts.every(([, text]) => !text)) return null;
  return (
    <Section title={title}>
      {facts.map(([label, text, testID]) =>
        text ? <Row key={label} label={label} value={<FactText text={text} />} testID={testID} /> : null,
      )}
    </Section>
  );
}

interface Props {
  id: string;
  createdAt: string;
  title: string;
  note?: string | null | false;
  tone: Tone;
  /** The amount or weight that the receipt is for: a figure, a space and its unit. */
  headline: Fact;
  facts: Fact[];
  children?: ReactNode;
}

function Headline({ fact: [label, text, testID] }: { fact: Fact }): ReactNode {
  if (!text) return null;
  const [figure, ...unit] = text.split(' ');
  return (
    <View testID={testID ?? 'receipt-amount'}>
      <Hint centre>{label}</Hint>
      <Text centre bold size="figure">
        {figure}
        <Text colour="muted">{` ${unit.join(' ')}`}</Text>
      </Text>
    </View>
  );
}

/** What became of a request, sealed, with the number to quote to support. */
export function Receipt({ id, createdAt, title, note, tone, headline, facts, children }: Props): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const all: Fact[] = [
    ...facts,
    [t`Time`, format.moment(createdAt)],
    [t`Tracking number`, format.code(inGroups(trackingNumber(id), 5)), 'tracking-number'],
  ];
  const text = [title, ...[headline, ...all].flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []))].join(
    '\n',
  );
  return (
    <>
      <Stack gap="s">
        <View style={{ alignSelf: 'center' }}>
          <Stamp size={72} metal={tone === 'good' ? 'gold' : 'silver'}>
            <Icon
              name={({ good: 'check', bad: 'close', waiting: 'clock', plain: 'close' } as const)[tone]}
              colour="onGold"
              size={34}
            />
          </Stamp>
        </View>
        <Text centre bold size="heading" testID="receipt-title" aria-live="polite">
          {title}
        </Text>
        {note ? (
          <Hint centre testID="receipt-note">
            {note}
          </Hint>
        ) : null}
      </Stack>
      <Headline fact={headline} />
      {children}
      <Facts facts={all} />
      <Button kind="quiet" icon="share" label={t`Share the receipt`} onPress={() => shareText(text)} testID="share" />
    </>
  );
}
