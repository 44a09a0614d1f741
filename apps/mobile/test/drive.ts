import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { forgetSession, queries, serverUrl } from '~/api/client';
import { confirm as closeSheet } from '~/features/confirm/confirmation';
import { usePreferences } from '~/state/preferences';
import { useSession } from '~/state/session';

const patience = { timeout: 20_000, interval: 25 };

/** Calls the server as a test would from outside the app. */
export async function call(
  method: string,
  path: string,
  { token, pin, body }: { token?: string; pin?: string; body?: object } = {},
) {
  const headers = {
    'idempotency-key': require('node:crypto').randomUUID(),
    ...(body && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
    ...(pin && { 'x-pin': pin }),
  };
  const response = await fetch(serverUrl + path, { method, headers, body: body && JSON.stringify(body) });
  if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
  return response.json();
}

export const sandbox = (path: string, body: object = {}) => call('POST', `/sandbox/${path}`, { body });

export async function open(initialUrl: string, person?: { token: string }): Promise<void> {
  forgetSession();
  queries.clear();
  await AsyncStorage.clear();
  closeSheet(undefined);
  usePreferences.setState({ language: 'en' });
  useSession.setState({ token: person?.token });
  await renderRouter('./src/app', { initialUrl });

  // Answers arrive whenever the server sends them, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** The newest match, since screens further back in the stack stay mounted. */
export const see = async (id: string) => (await screen.findAllByTestId(id, {}, patience)).at(-1);

export const until = (check: () => unknown) => waitFor(check, patience);

export const reads = (id: string, text: string) =>
  until(() => expect(screen.getAllByTestId(id).at(-1)).toHaveTextContent(text, { exact: false }));

export async function tap(...ids: string[]): Promise<void> {
  for (const id of ids) {
    await until(() => expect(screen.getAllByTestId(id).at(-1)).toBeEnabled());
    await fireEvent.press(await see(id));
  }
}

export async function type(fields: Record<string, string>): Promise<void> {
  for (const [id, text] of Object.entries(fields)) await fireEvent.changeText(await see(id), text);
}

export async function confirm(pin: string): Promise<void> {
  await tap('review');
  await type({ 'confirm-pin': pin });
  await tap('confirm-submit');
}
