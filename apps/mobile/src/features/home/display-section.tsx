import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, queries } from '~/api/client';
import { useUnlocked } from '~/api/hooks';
import { type Preferences, usePreferences } from '~/state/preferences';
import { Choices, Hint, Padded, Section } from '~/ui';

export function Display(): ReactNode {
  const { t } = useLingui();
  const [{ language, unit, theme, textScale }, unlocked] = [usePreferences(), useUnlocked()];
  function setLanguage(next: Preferences['language']): void {
    usePreferences.setState({ language: next });
    void queries.invalidateQueries();
    // Only the language of SMS rests on this, and it is sent again at each sign-in.
    if (unlocked) api.put('/me/language', { body: { language: next } }).catch(() => undefined);
  }
  return (
    <Section title={t`Display`}>
      <Padded>
        <Choices
          label={t`Language`}
          testID="language"
          value={language}
          onChange={setLanguage}
          options={{ fa: 'فارسی', en: 'English' }}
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
