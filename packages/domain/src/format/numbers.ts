import { type Milligrams, type Rial, toGrams } from '../money/index.ts';
import { type Language, leftToRight, type Text } from './language.ts';

export type MoneyUnit = 'rial' | 'toman';

export const unitNames: Record<MoneyUnit | 'gram', Text> = {
  rial: { en: 'rials', fa: 'ریال' },
  toman: { en: 'toman', fa: 'تومان' },
  gram: { en: 'g', fa: 'گرم' },
};

export function formatDigits(text: string | number, language: Language): string {
  return language === 'fa' ? String(text).replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'.charAt(Number(digit))) : String(text);
}

/** Groups a plain decimal such as `-1234.5`. With `signed`, a gain shows its plus. */
export function formatDecimal(decimal: string, language: Language, signed = false): string {
  const [whole = '', fraction] = decimal.replace('-', '').split('.');
  const [group, point] = language === 'fa' ? ['٬', '٫'] : [',', '.'];
  const figure = formatDigits(whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction ? point + fraction : ''), language);
  const sign = decimal.startsWith('-') ? '−' : signed && /[1-9]/.test(decimal) ? '+' : '';
  return sign && language === 'fa' ? leftToRight(sign + figure) : sign + figure;
}

export function formatNumber(value: bigint | number, language: Language): string {
  return formatDecimal(String(value), language);
}

/** The figure without its unit. Tomans keep their tenth, so that no rial is hidden. */
export function moneyFigure(rial: Rial, language: Language, unit: MoneyUnit, signed = false): string {
  const size = rial < 0n ? -rial : rial;
  const toman = `${rial < 0n ? '-' : ''}${size / 10n}${size % 10n ? `.${size % 10n}` : ''}`;
  return formatDecimal(unit === 'rial' ? String(rial) : toman, language, signed);
}

export function formatMoney(rial: Rial, language: Language, unit: MoneyUnit, signed = false): string {
  return `${moneyFigure(rial, language, unit, signed)} ${unitNames[unit][language]}`;
}

export function formatRial(rial: Rial, language: Language): string {
  return formatMoney(rial, language, 'rial');
}

export function gramsFigure(milligrams: Milligrams, language: Language): string {
  return formatDecimal(withoutTrailingZeros(toGrams(milligrams)), language);
}

/** "1.000" is easily misread as a thousand. */
export function withoutTrailingZeros(decimal: string): string {
  return decimal.includes('.') ? decimal.replace(/\.?0+$/, '') : decimal;
}

export function formatGrams(milligrams: Milligrams, language: Language): string {
  return `${gramsFigure(milligrams, language)} ${unitNames.gram[language]}`;
}

/** A change, from the API's spelling such as "10.00". */
export function formatPercent(percent: string, language: Language): string {
  const figure = formatDecimal(percent, language, true);
  return language === 'fa' ? leftToRight(`${figure}٪`) : `${figure}%`;
}
