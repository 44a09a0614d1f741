import path from 'node:path';
import { formatDay } from '@goldsilver/domain/format';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { shield } from 'expo-screen-capture';
import { fingerAccepted, keychain } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
// Compiled here, since on a cold cache that would use up a test's time.
import 'react-native-wagmi-charts';
import { forgetSession, queries } from '~/api/client';
import { useSession } from '~/state/session';
import { call, confirm, open, reads, sandbox, see, tap, type, until } from './drive';

const PIN = '471935';
const address = {
  recipient: 'Sample Recipient',
  phone: '09000000009',
  province: 'Tehran',
  city: 'Tehran',
  line: 'Sample Street, No. 1',
  postalCode: '1234567890',
};
const onLink = jest.spyOn(require('expo-linking'), 'addEventListener');
const price = (buy, sell) => sandbox('prices', { metal: 'gold', buy, sell });
const trader = (options) => sandbox('traders', options);

beforeEach(async () => {
  await price(9_000_000, 8_950_000);
  await sandbox('prices', { metal: 'silver', buy: 120_000, sell: 115_000 });
});

afterAll(async () => {
  await cleanup();
  queries.clear();
});

describe("the phone's own parts", () => {
  test('the journey: keychain, camera, the bank in a browser, and a first gram', async () => {
    const phone = '09121234567';
    await open('/');
    await tap('step-sign-in');
    await type({ phone });
    await tap('submit');
    await see('code');
    await type({ code: (await call('GET', `/sandbox/sms/${phone}`)).code });
    await tap('submit', 'accept-terms');
    await type({ pin: PIN, pinAgain: PIN });
    await tap('submit');

    await type({ fullName: 'Sample Customer', nationalId: '7400001231', birthDate: '13600512' });
    ImagePicker.openCamera.mockRejectedValueOnce({ code: 'E_NO_CAMERA_PERMISSION' });
    await tap('idCard-camera');
    await reads('permission-denied', 'settings');
    ImagePicker.openCamera.mockResolvedValue({ path: path.join(__dirname, '../assets/icon.png') });
    await tap('idCard-camera', 'selfie-camera');
    await see('selfie-preview');
    expect(ImagePicker.openCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ useFrontCamera: true, forceJpg: true }),
    );
    await tap('submit');
    await see('step-pending');
    await tap('go-home');

    const { token } = useSession.getState();
    expect(keychain.get('session').value).toContain(token);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
    const operator = await sandbox('operators', { role: 'compliance' });
    const [{ id }] = (await call('GET', '/operator/kyc?state=pending', operator)).items;
    await call('POST', `/operator/kyc/${id}/verify`, operator);
    await act(() => queries.invalidateQueries());

    await tap('step-card');
    await type({ cardNumber: '6037 9912 3456 7893' });
    await tap('submit');
    await tap('step-deposit');
    let lastPage;
    openAuthSessionAsync.mockImplementation(async (url) => {
      const gateway = await fetch(url);
      lastPage = await fetch(gateway.url, {
        method: 'POST',
        body: new URLSearchParams({ state: 'paid' }),
        redirect: 'manual',
      });
      while (lastPage.headers.get('location')?.match(/^(http|\/)/))
        lastPage = await fetch(new URL(lastPage.headers.get('location'), url), { redirect: 'manual' });
    });
    await type({ amount: '10000000' });
    await tap('submit');
    await reads('deposit-amount', '10,000,000');
    expect(`${lastPage.headers.get('location')}${await lastPage.text()}`).toContain('goldsilver://deposits/');

    // On a slow machine the first price has gone stale by now.
    await price(9_000_000, 8_950_000);
    await tap('after-deposit');
    await type({ amount: '1' });
    await confirm(PIN);
    await reads('receipt-commission', '45,000');
    await tap('see-portfolio');
    await reads('wallet-balance', '955,000');
  });

  test('a fingerprint signs a trade, and a cancelled prompt leaves the PIN', async () => {
    const customer = await trader({ rial: '30000000' });
    await open('/profile', customer);
    await tap('biometrics');
    await type({ pin: customer.pin });
    await tap('submit');
    await until(() => expect(screen.getByTestId('biometrics')).toBeChecked());
    expect(keychain.get('biometric-secret').options.requireAuthentication).toBe(true);

    await act(() => router.navigate('/trade'));
    await type({ amount: '1' });
    fingerAccepted.mockReturnValueOnce(false);
    await tap('review', 'confirm-biometrics');
    await see('confirm-pin');
    expect((await call('GET', '/orders', customer)).items).toEqual([]);
    await tap('confirm-biometrics');
    await reads('receipt-commission', '45,000');
    expect((await call('GET', '/orders', customer)).items).toHaveLength(1);
  });

  test("the gateway's link opens its deposit from any screen", async () => {
    const customer = await trader();
    const body = { cardId: customer.cardId, amountRial: '700000', returnTo: 'app' };
    const { id } = await call('POST', '/deposits', { ...customer, body });
    await open('/', customer);
    await see('tab-trade');
    await act(() => onLink.mock.lastCall[1]({ url: `goldsilver://deposits/${id}` }));
    await reads('deposit-amount', '700,000');
  });

  test('the app switcher shows nothing of a signed-in account', async () => {
    await open('/', await trader());
    await until(() =>
      expect(shield).toEqual(Platform.OS === 'ios' ? { blur: 1, secureFlag: false } : { blur: 0, secureFlag: true }),
    );
    await act(forgetSession);
    await until(() => expect(shield).toEqual({ blur: 0, secureFlag: false }));
  });

  test('a build that is too old shows only the prompt to update', async () => {
    const admin = await sandbox('operators', { role: 'admin' });
    const needBuild = (value) =>
      call('PUT', '/operator/settings/dealer.minimumAppVersion', { ...admin, body: { value } });
    await needBuild(1_000_000);
    try {
      await open('/');
      await reads('too-old', 'update');
      expect(screen.queryByTestId('tab-trade')).toBeNull();
    } finally {
      await needBuild(1);
    }
    await act(() => queries.invalidateQueries());
    await see('tab-trade');
  });
});

describe('acceptance checks', () => {
  test('1. a visitor sees prices and charts, with no sign-in', async () => {
    await open('/');
    await reads('buy-price-gold', '9,000,000');
    await see('spark-silver');
    await tap('open-chart-gold', 'range-1Y');
    await fireEvent(await see('chart'), 'layout', { nativeEvent: { layout: { width: 358 } } });
    await reads('chart-price', '8,950,000');
    expect((await see('chart')).queryAll(({ type }) => type === 'RNSVGPath').length).toBeGreaterThan(0);
    expect(screen.queryByTestId('phone')).toBeNull();
  });

  test('2. trading is locked while verification is pending', async () => {
    const customer = await trader({ kyc: 'pending', rial: '10000000' });
    await open('/', customer);
    await tap('buy-gold');
    await type({ amount: '1' });
    await reads('step-pending', 'Verification pending');
    expect(await see('review')).toBeDisabled();
    expect((await call('GET', '/orders', customer)).items).toEqual([]);
  });

  test('3. a market buy of 1 g', async () => {
    const customer = await trader({ rial: '10000000' });
    await open('/trade', customer);
    await type({ amount: '1' });
    await confirm(customer.pin);
    await reads('receipt-commission', '45,000');
    await tap('see-portfolio');
    await reads('wallet-balance', '955,000');
    await reads('gold-grams', '1 g');
  });

  test('4. a limit sell locks a gram until it is cancelled', async () => {
    const customer = await trader({ gold: '2' });
    await open('/trade', customer);
    await tap('side-sell', 'type-limit');
    await type({ 'own-price': '9500000', amount: '1' });
    await confirm(customer.pin);
    await reads('receipt-title', 'Open');
    await act(() => router.navigate('/portfolio'));
    await reads('gold-locked', '1 g');
    await reads('gold-available', '1 g');
    await tap('portfolio-orders', 'order', 'cancel', 'confirm-submit');
    await reads('receipt-title', 'Cancelled');
    await tap('see-portfolio');
    await reads('gold-grams', '2 g');
    await until(() => expect(screen.queryByTestId('gold-locked')).toBeNull());
  });

  test('5. profit and loss', async () => {
    const customer = await trader({ rial: '10000000' });
    await call('POST', '/orders', { ...customer, body: { metal: 'gold', side: 'buy', type: 'market', grams: '1' } });
    await price(9_950_000, 9_900_000);
    await open('/portfolio', customer);
    await reads('gold-profit', '+900,000');
    await reads('gold-profit-percent', '+10.00%');
  });

  test("6. a withdrawal is queued for the next cycle, and is in its card's history", async () => {
    const customer = await trader({ rial: '1000000' });
    await open('/withdraw', customer);
    await type({ amount: '500,000' });
    await confirm(customer.pin);
    await see('receipt-title');
    const [{ state, cycleDate }] = (await call('GET', '/withdrawals', customer)).items;
    expect(state).toBe('queued');
    await reads('cycle', formatDay(cycleDate, 'en'));
    await act(() => router.navigate('/cards'));
    await tap('card');
    await reads('transaction-withdraw', '500,000');
  });

  test('7. delivery of gold needs half a gram', async () => {
    await open('/delivery', await trader({ gold: '0.4', rial: '2000000' }));
    await type({ amount: '0.4' });
    await reads('amount-error', '0.5 g');
    expect(await see('review')).toBeDisabled();
  });

  test('8. a facility has six equal instalments and no interest line', async () => {
    const customer = await trader({ rial: '20000000' });
    await open('/facility', customer);
    await type({ amount: '6000000' });
    await tap('term-6');
    await confirm(customer.pin);
    await see('receipt-title');
    await until(() => expect(screen.getAllByTestId('instalment')).toHaveLength(6));
    for (const instalment of screen.getAllByTestId('instalment')) expect(instalment).toHaveTextContent(/1,000,000/);
    expect(screen.queryByText(/interest/i)).toBeNull();
  });

  test('9. at 21:00 chat is closed and takes a message, and calling is disabled', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().setUTCHours(17, 30));
    try {
      await open('/support', await trader());
      await reads('chat-closed', 'opens at 8:00');
      expect(await see('call')).toBeDisabled();
      await type({ 'chat-text': 'Sample message' });
      await tap('send');
      await reads('message', 'Sample message');
    } finally {
      clock.mockRestore();
    }
  });

  test('10. offline, the last price is marked and Confirm is disabled', async () => {
    const connect = (isConnected) => act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
    await open('/trade', await trader({ rial: '10000000' }));
    await type({ amount: '1' });
    await until(() => expect(screen.getByTestId('review')).toBeEnabled());
    await connect(false);
    try {
      await reads('not-live', 'Offline');
      await reads('trade-price', '9,000,000');
      expect(await see('review')).toBeDisabled();
    } finally {
      await connect(true);
    }
  });

  test('11. checking out a 1 g bar from the wallet', async () => {
    const customer = await trader({ rial: '20000000' });
    const bar = (await call('GET', '/products')).items.find(({ weightGrams }) => weightGrams === '1.000');
    await open(`/products/${bar.id}`, customer);
    await tap('add-to-cart', 'check-out');
    await type(address);
    await confirm(customer.pin);
    await reads('receipt-title', 'Paid');
    expect((await call('GET', '/portfolio', customer)).wallet.balanceRial).toBe('7560000');
    expect((await call('GET', `/products/${bar.id}`)).stock).toBe(bar.stock - 1);
  });
});
