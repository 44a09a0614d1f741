export * from './dates.ts';
export * from './language.ts';
export * from './numbers.ts';
export * from './words.ts';
