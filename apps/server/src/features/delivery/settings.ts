import { setting } from '../../platform/setting-kinds.ts';

export const goldMinimum = setting.grams(
  'delivery.goldMinimumGrams',
  { en: 'Smallest delivery of gold', fa: 'حداقل تحویل طلا' },
  '0.5',
);
export const silverMinimumUnits = setting.grams(
  'delivery.silverMinimumUnits',
  { en: 'Smallest delivery of silver, in units', fa: 'حداقل تحویل نقره (واحد)' },
  '2.5',
);
export const silverUnit = setting.grams(
  'delivery.silverUnitGrams',
  { en: 'Grams in one unit of silver', fa: 'وزن هر واحد نقره (گرم)' },
  '1',
  { needsConfirming: true },
);
export const deliveryFee = setting.rial(
  'delivery.feeRial',
  { en: 'Delivery fee', fa: 'هزینهٔ تحویل فیزیکی' },
  '1500000',
);
