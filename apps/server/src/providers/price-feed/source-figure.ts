import { z } from 'zod';

/** Feeds send a figure as a number or as a string, with or without commas. */
export const sourceFigure = z.coerce
  .string()
  .transform((text) => Number(text.replaceAll(',', '')))
  .pipe(z.number().positive());
