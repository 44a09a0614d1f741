import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useGet, useMe, useUnlocked } from '~/api/hooks';
import { saveFile } from '~/device/platform';
import { useMetalTitles } from '~/features/prices/use-quote';
import { Banner, Button, Hallmark, Hint, Loaded, Plate, Row, Screen, Section, Text, useFormat } from '~/ui';
import { checkOwnProof } from './check-proof';

const BARS_SHOWN = 10;

function OwnProof({ customerId }: { customerId: string }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const query = useQuery({ queryKey: ['own proof', customerId], queryFn: () => checkOwnProof(customerId) });
  return (
    <Loaded query={query}>
      {({ proof, verdict }) => {
        if (!verdict.ok)
          return (
            <Banner
              tone="bad"
              testID="proof-failed"
            >{t`This phone could not confirm that your balance is covered by today's statement. Please tell support.`}</Banner>
          );
        if (proof.parts.length === 0)
          return (
            <Banner testID="proof-empty">{t`This statement counts no metal for you. Whatever you bought since it was taken will be in tomorrow's.`}</Banner>
          );
        const [gold, silver] = [format.grams(verdict.counted.gold), format.grams(verdict.counted.silver)];
        return (
          <>
            <Plate label={t`Checked on this phone`}>
              <Text
                size="heading"
                colour="onPlate"
                testID="proof-ok"
              >{t`Yes: your ${gold} of gold and ${silver} of silver are counted in a total that the stated holdings cover.`}</Text>
            </Plate>
            <Button
              kind="quiet"
              icon="document"
              label={t`Save my proof for an auditor`}
              onPress={() => saveFile('proof.json', new Response(JSON.stringify(proof)))}
              testID="save-proof"
            />
          </>
        );
      }}
    </Loaded>
  );
}

export function ReservesScreen(): ReactNode {
  const { t } = useLingui();
  const [format, titles, me, unlocked] = [useFormat(), useMetalTitles(), useMe().data, useUnlocked()];
  return (
    <Screen
      title={t`Is my gold there?`}
      footer={!unlocked && <Button label={t`Sign in to check your own`} to="/sign-in" testID="next-step" />}
    >
      {unlocked && me ? <OwnProof customerId={me.id} /> : null}
      <Loaded query={useGet('/reserves')}>
        {({ takenAt, items }) => {
          const when = format.moment(takenAt);
          return (
            <>
              <Hint>{t`The signed statement of ${when}`}</Hint>
              {items.map(({ metal, owedGrams, heldGrams, bars }) => (
                <Section key={metal}>
                  <Row start={<Hallmark metal={metal} />} label={titles[metal]} />
                  <Row label={t`Held in the vault`} value={format.grams(heldGrams)} testID={`${metal}-held`} />
                  <Row label={t`Owed to customers`} value={format.grams(owedGrams)} testID={`${metal}-owed`} />
                  {bars.slice(0, BARS_SHOWN).map(({ serial, receipt, grams }) => (
                    <Row
                      key={serial ?? receipt}
                      icon="document"
                      label={serial ? t`Bar ${serial}` : t`Receipt`}
                      hint={receipt}
                      value={<Hint>{format.grams(grams)}</Hint>}
                    />
                  ))}
                </Section>
              ))}
            </>
          );
        }}
      </Loaded>
      <Hint>{t`What this proves: your balance was counted in the total that we published and signed. What it cannot prove: that the metal is physically there. That rests on the vault's receipts, which the statement lists.`}</Hint>
    </Screen>
  );
}
