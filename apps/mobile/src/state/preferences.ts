import type { Language, MoneyUnit } from '@goldsilver/domain/format';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  language: Language;
  unit: MoneyUnit;
  theme: 'system' | 'light' | 'dark';
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'fa', unit: 'rial', theme: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
