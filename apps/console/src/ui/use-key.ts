import { useHotkeys } from '@mantine/hooks';

/** By the key's place, such as `KeyV`, so that it works on a Persian layout too. An open dialog silences it. */
export function useKey(code: string | undefined, press: () => void): void {
  const pressOnPage = (): void => void (document.querySelector('[aria-modal="true"]') ?? press());
  useHotkeys(code ? [[code, pressOnPage, { usePhysicalKeys: true, preventDefault: true }]] : []);
}
