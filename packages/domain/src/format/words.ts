import type { Rial } from '../money/index.ts';
import type { Language } from './language.ts';

const list = (words: string): string[] => words.split(',');

const vocabulary = {
  en: {
    small: list(
      'zero,one,two,three,four,five,six,seven,eight,nine,ten,eleven,twelve,thirteen,fourteen,fifteen,sixteen,seventeen,eighteen,nineteen',
    ),
    tens: list(',,twenty,thirty,forty,fifty,sixty,seventy,eighty,ninety'),
    hundreds: list(',one,two,three,four,five,six,seven,eight,nine').map((word) => word && `${word} hundred`),
    scales: list(', thousand, million, billion, trillion, quadrillion'),
    join: ' ',
    joinTens: '-',
  },
  fa: {
    small: list('صفر,یک,دو,سه,چهار,پنج,شش,هفت,هشت,نه,ده,یازده,دوازده,سیزده,چهارده,پانزده,شانزده,هفده,هجده,نوزده'),
    tens: list(',,بیست,سی,چهل,پنجاه,شصت,هفتاد,هشتاد,نود'),
    hundreds: list(',صد,دویست,سیصد,چهارصد,پانصد,ششصد,هفتصد,هشتصد,نهصد'),
    scales: list(', هزار, میلیون, میلیارد, تریلیون, کوادریلیون'),
    join: ' و ',
    joinTens: ' و ',
  },
};

function underThousand(value: number, language: Language): string {
  const { small, tens, hundreds, join, joinTens } = vocabulary[language];
  const rest = value % 100;
  const last = rest < 20 ? [rest && small[rest]] : [tens[Math.floor(rest / 10)], rest % 10 && small[rest % 10]];
  return [hundreds[Math.floor(value / 100)], last.filter(Boolean).join(joinTens)].filter(Boolean).join(join);
}

function inWords(value: bigint, language: Language): string {
  const { small, scales, join } = vocabulary[language];
  const groups = scales.map((scale, index) => {
    const group = Number((value / 1_000n ** BigInt(index)) % 1_000n);
    return group ? underThousand(group, language) + scale : '';
  });
  return groups.filter(Boolean).reverse().join(join) || (small[0] ?? '');
}

/** People think in tomans while banks count rials, and a slip is tenfold. Words make it plain. */
export function tomanInWords(rial: Rial, language: Language): string {
  const [toman, rest] = [inWords(rial / 10n, language), inWords(rial % 10n, language)];
  if (language === 'fa') return rial % 10n ? `${toman} تومان و ${rest} ریال` : `${toman} تومان`;
  return rial % 10n ? `${toman} toman and ${rest} ${rial % 10n === 1n ? 'rial' : 'rials'}` : `${toman} toman`;
}
