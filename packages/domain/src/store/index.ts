import {
  divideRounded,
  divideUp,
  MILLIGRAMS_PER_GRAM,
  MILLION,
  type Milligrams,
  type Ppm,
  type Quote,
  type Rial,
} from '../money/index.ts';

export interface Piece {
  weight: Milligrams;
  /** Parts per thousand. */
  purity: number;
  makingFeeRial: Rial;
}

export interface PiecePrice {
  metalRial: Rial;
  makingFeeRial: Rial;
  vatRial: Rial;
  totalRial: Rial;
  /** The same price in held grams. */
  milligrams: Milligrams;
}

/** Held grams have one fineness, so a piece converts by its purity. VAT is on the making fee alone. */
export function pricePiece(
  { weight, purity, makingFeeRial }: Piece,
  { buy, sell }: Quote,
  fineness: number,
  vatPpm: Ppm,
): PiecePrice {
  const pure = weight * BigInt(purity);
  const metalRial = divideRounded(pure * buy, BigInt(fineness) * MILLIGRAMS_PER_GRAM);
  const vatRial = divideRounded(makingFeeRial * vatPpm, MILLION);
  const milligrams = divideUp(pure, BigInt(fineness)) + divideUp((makingFeeRial + vatRial) * MILLIGRAMS_PER_GRAM, sell);
  return { metalRial, makingFeeRial, vatRial, totalRial: metalRial + makingFeeRial + vatRial, milligrams };
}
