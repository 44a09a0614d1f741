import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fingerAccepted, keychain } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import ImagePicker from 'react-native-image-crop-picker';
import { queries } from '~/api/client';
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
const price = (buy, sell) => sandbox('prices', { metal: 'gold', buy, sell });
const trader = (options) => sandbox('traders', options);

beforeEach(async () => {
  await price(9_000_000, 8_950_000);
  await sandbox('prices', { metal: 'silver', buy: 120_000, sell: 115_000 });
});

afterAll(async () => {
  jest.restoreAllMocks();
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
});

describe('acceptance checks', () => {
  test('1. a visitor sees prices', async () => {
    await open('/');
    await reads('buy-price-gold', '9,000,000');
  });

  test('2. trading is locked while verification is pending', async () => {
    await open('/trade', await trader({ kyc: 'pending', rial: '10000000' }));
    await type({ amount: '1' });
    await reads('step-pending', 'Verification pending');
    expect(await see('review')).toBeDisabled();
  });

  test('3 and 5. a market buy, and its profit', async () => {
    const customer = await trader({ rial: '10000000' });
    await open('/trade', customer);
    await type({ amount: '1' });
    await confirm(customer.pin);
    await reads('receipt-commission', '45,000');
    await price(9_950_000, 9_900_000);
    await act(() => queries.invalidateQueries());
    await tap('see-portfolio');
    await reads('gold-profit', '+900,000');
  });

  test('4. a limit sell locks a gram', async () => {
    const customer = await trader({ gold: '2' });
    await open('/trade', customer);
    await tap('side-sell', 'type-limit');
    await type({ 'own-price': '9500000', amount: '1' });
    await confirm(customer.pin);
    await reads('receipt-title', 'Open');
    await act(() => router.navigate('/portfolio'));
    await reads('gold-locked', '1 g');
  });

  test('6. a withdrawal shows its cycle', async () => {
    const customer = await trader({ rial: '1000000' });
    await open('/withdraw', customer);
    await type({ amount: '500,000' });
    await confirm(customer.pin);
    await reads('cycle', ':45');
  });

  test('7. delivery needs half a gram', async () => {
    await open('/delivery', await trader({ gold: '0.4', rial: '2000000' }));
    await type({ amount: '0.4' });
    await reads('amount-error', '0.5 g');
  });

  test('8. a facility has six equal instalments', async () => {
    await open('/facility', await trader({ rial: '20000000' }));
    await type({ amount: '6000000' });
    await tap('term-6');
    await until(() => expect(screen.getAllByTestId('instalment')).toHaveLength(6));
    for (const instalment of screen.getAllByTestId('instalment')) expect(instalment).toHaveTextContent(/1,000,000/);
  });

  test('10. offline, the price is marked and Confirm is disabled', async () => {
    await open('/trade', await trader({ rial: '10000000' }));
    await type({ amount: '1' });
    await until(() => expect(screen.getByTestId('review')).toBeEnabled());
    await act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
    await reads('not-live', 'Offline');
    expect(await see('review')).toBeDisabled();
    await act(() => onlineManager.setOnline(true));
  });

  test('11. checking out a 1 g bar', async () => {
    const customer = await trader({ rial: '20000000' });
    const bar = (await call('GET', '/products')).items.find(({ weightGrams }) => weightGrams === '1.000');
    await open(`/products/${bar.id}`, customer);
    await tap('add-to-cart', 'check-out');
    await type(address);
    await confirm(customer.pin);
    await reads('receipt-title', 'Paid');
  });

  test('9. at 21:00 chat is closed', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(new Date().setUTCHours(17, 30));
    await open('/support', await trader());
    await reads('chat-closed', 'opens at 8:00');
    expect(await see('call')).toBeDisabled();
  });
});
