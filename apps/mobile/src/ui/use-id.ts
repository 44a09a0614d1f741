import { useLocalSearchParams } from 'expo-router';

/** The id in this screen's address. */
export function useId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
