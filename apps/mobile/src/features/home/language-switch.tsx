import type { Language } from '@goldsilver/domain/format';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { api, queries } from '~/api/client';
import { useUnlocked } from '~/api/hooks';
import { usePreferences } from '~/state/preferences';
import { Icon, space, TARGET, Text, useFormat } from '~/ui';

export const languageNames: Record<Language, string> = { fa: 'فارسی', en: 'English' };

export function useSetLanguage(): (language: Language) => void {
  const unlocked = useUnlocked();
  return (language) => {
    usePreferences.setState({ language });
    void queries.invalidateQueries();
    // Only the language of SMS rests on this, and it is sent again at each sign-in.
    if (unlocked) api.put('/me/language', { body: { language } }).catch(() => undefined);
  };
}

/** For a header. It names the other language in that language, for someone who cannot read this one. */
export function LanguageSwitch(): ReactNode {
  const setLanguage = useSetLanguage();
  const other = useFormat().language === 'fa' ? 'en' : 'fa';
  return (
    <Pressable
      role="button"
      testID="switch-language"
      onPress={() => setLanguage(other)}
      style={({ pressed }) => ({
        minWidth: TARGET,
        paddingHorizontal: space.s,
        minHeight: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        opacity: pressed ? 0.7 : 1,
      })}
    >
      <Icon name="globe" size={20} />
      <Text size="caption" maxFontSizeMultiplier={1}>
        {languageNames[other]}
      </Text>
    </Pressable>
  );
}
