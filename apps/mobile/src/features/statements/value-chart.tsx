import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useGet } from '~/api/hooks';
import { Directed, Hint, Money, Padded, Row, Section, Sparkline, useFormat } from '~/ui';

/** Shown from the account's second day. */
export function ValueChart(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const points = useGet('/portfolio/history').data?.items ?? [];
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  const title = t`Your savings over time`;
  return (
    <Section title={title}>
      <Padded gap="xs">
        <Sparkline
          fromZero
          height={140}
          label={title}
          testID="value-chart"
          lines={[
            { values: points.map(({ valueRial }) => Number(valueRial)), colour: 'goldText' },
            { values: points.map(({ putInRial }) => Number(putInRial)), colour: 'muted' },
          ]}
        />
        <Directed direction="ltr" style={{ flexDirection: 'row', justifyContent: 'space-between' }}>
          <Hint maxFontSizeMultiplier={1.4}>{format.day(first.day)}</Hint>
          <Hint maxFontSizeMultiplier={1.4}>{format.day(last.day)}</Hint>
        </Directed>
      </Padded>
      <Row label={t`Worth (solid line)`} value={<Money rial={last.valueRial} />} />
      <Row label={t`Put in (dashed)`} value={<Money rial={last.putInRial} />} testID="put-in" />
    </Section>
  );
}
