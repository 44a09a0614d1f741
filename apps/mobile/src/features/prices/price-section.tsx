import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { Pressable, View } from 'react-native';
import {
  Banner,
  Button,
  Change,
  Hallmark,
  Hint,
  Inline,
  Money,
  Padded,
  Section,
  Sparkline,
  Stack,
  space,
  Text,
  useCrowded,
  useFormat,
  useLook,
  WidthTaken,
} from '~/ui';
import { useMetalTitles, useQuote } from './use-quote';

/** With `leads`, its Buy is the screen's main button. */
export function PriceSection({ metal, leads }: { metal: Metal; leads: boolean }): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  const { price, notLive } = useQuote(metal);
  const title = useMetalTitles()[metal];
  const [crowded, { width }, taken] = [useCrowded(), useLook(), use(WidthTaken)];
  if (!price) return null;
  const notices = [...new Set(price.halts.map(({ notice }) => notice[language]))];
  const chart = (
    <View>
      <Sparkline
        height={48}
        label={t`Price chart`}
        lines={[{ values: price.spark, colour: `${metal}Text` }]}
        testID={`spark-${metal}`}
      />
      {price.sparkRange === '1M' ? <Hint style={{ textAlign: 'center' }}>{t`Past 30 days`}</Hint> : null}
    </View>
  );
  return (
    <Section testID={`price-${metal}`}>
      <Pressable
        role="button"
        onPress={() => router.push(`/chart/${metal}`)}
        testID={`open-chart-${metal}`}
        style={({ pressed }) => ({ opacity: pressed ? 0.7 : 1 })}
      >
        <Inline style={{ padding: space.l, paddingBottom: space.m }}>
          <Hallmark metal={metal} />
          <View style={{ flexShrink: 1 }}>
            <Text bold size="heading">
              {metal === 'gold' ? t`18k gold` : title}
            </Text>
            <Inline gap="s" style={{ flexWrap: 'wrap', rowGap: 0 }}>
              <Change percent={price.change24hPercent} testID={`change-${metal}`} />
              {price.change24hPercent === null ? null : <Hint>{t`in 24 h`}</Hint>}
            </Inline>
          </View>
          {crowded ? null : <View style={{ flex: 1, minWidth: 56 }}>{chart}</View>}
        </Inline>
        {crowded ? <Padded style={{ paddingTop: 0 }}>{chart}</Padded> : null}
      </Pressable>
      <Padded style={{ paddingTop: space.m }}>
        <WidthTaken value={crowded ? taken : (width + taken + space.s) / 2}>
          <Stack gap="s" style={!crowded && { flexDirection: 'row' }}>
            {(['buy', 'sell'] as const).map((side) => (
              <Stack
                key={side}
                gap="s"
                style={crowded ? { marginBottom: space.s } : { flex: 1, justifyContent: 'space-between' }}
              >
                <View>
                  <Hint>{side === 'buy' ? t`Buy, per gram` : t`Sell, per gram`}</Hint>
                  <Money rial={price[side]} testID={`${side}-price-${metal}`} />
                </View>
                <Button
                  kind={side === 'buy' && leads ? 'main' : 'plain'}
                  label={side === 'buy' ? t`Buy` : t`Sell`}
                  to={`/trade?metal=${metal}&side=${side}`}
                  testID={`${side}-${metal}`}
                />
              </Stack>
            ))}
          </Stack>
        </WidthTaken>
        {[...notices, ...(notLive ? [notLive] : [])].map((notice) => (
          <Banner key={notice} tone="waiting" testID={`not-live-${metal}`}>
            {notice}
          </Banner>
        ))}
      </Padded>
    </Section>
  );
}
