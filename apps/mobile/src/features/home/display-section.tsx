import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { usePreferences } from '~/state/preferences';
import { Choices, Hint, Padded, Section } from '~/ui';
import { languageNames, useSetLanguage } from './language-switch';

export function Display(): ReactNode {
  const { t } = useLingui();
  const [{ language, unit, theme, textScale }, setLanguage] = [usePreferences(), useSetLanguage()];
  return (
    <Section title={t`Display`}>
      <Padded>
        <Choices
          label={t`Language`}
          testID="language"
          value={language}
          onChange={setLanguage}
          options={languageNames}
        />
        <Choices
          label={t`Unit of money`}
          testID="unit"
          value={unit}
          onChange={(next) => usePreferences.setState({ unit: next })}
          options={{ rial: t`Rial`, toman: t`Toman` }}
        />
        <Choices
          label={t`Theme`}
          testID="theme"
          value={theme}
          onChange={(next) => usePreferences.setState({ theme: next })}
          options={{ system: t`Auto`, light: t`Light`, dark: t`Dark` }}
        />
        <Hint aria-hidden>{t`Text size`}</Hint>
        <Choices
          label={t`Text size`}
          testID="text-size"
          value={String(textScale * 100)}
          onChange={(percent) => usePreferences.setState({ textScale: Number(percent) / 100 })}
          options={{ '100': t`Normal`, '125': t`Large`, '150': t`Larger`, '200': t`Largest` }}
        />
      </Padded>
    </Section>
  );
}
