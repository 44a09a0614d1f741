import { expect, test } from 'vitest';
import {
  bankOfCard,
  bankOfSheba,
  parseCardNumber,
  parseNationalId,
  parsePhone,
  parsePin,
  parseSheba,
  shebaOf,
} from './index.ts';

test.each(['09123456789', '912 345 6789', '+98 912-345-6789', '00989123456789', '۰۹۱۲۳۴۵۶۷۸۹'])(
  '%s is one mobile number',
  (typed) => {
    expect(parsePhone(typed).value).toBe('09123456789');
  },
);

test('a national ID needs its checksum, and no list of prefixes', () => {
  const ids = ['7400001231', '7340004564', '0010001239', '1111111111', '7400001232', '2222222222'];
  expect(ids.map((id) => parseNationalId(id).value)).toEqual([...ids.slice(0, 4), undefined, undefined]);
});

test('a Sheba names its bank, and an unknown bank is no refusal', () => {
  expect(['IR930660000000000000012345', 'IR030700000000000000012345'].map((sheba) => bankOfSheba(sheba).en)).toEqual([
    'Dey',
    'Resalat',
  ]);
  expect(parseSheba('ir93 0660 0000 0000 0000 0123 45').value).toBe('IR930660000000000000012345');
  expect(parseSheba('IR940660000000000000012345').ok).toBe(false);
  const unknown = shebaOf('9990000000000000012345');
  expect([parseSheba(unknown).ok, bankOfSheba(unknown)]).toEqual([true, undefined]);
});

test('a card number needs its checksum, and is never one repeated digit', () => {
  expect(
    ['6037-9912-3456-7893', '6037991234567890', '0000000000000000'].map((card) => parseCardNumber(card).ok),
  ).toEqual([true, false, false]);
  expect(bankOfCard('۶۰۳۷ ۹۹').en).toBe('Melli');
});

test('a PIN is not a run or a repeat', () => {
  expect(
    ['123456', '654321', '000000', '121212', '123123', '12345', '258147'].filter((pin) => parsePin(pin).ok),
  ).toEqual(['258147']);
});
