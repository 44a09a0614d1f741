export * from './days.ts';
export * from './jalali.ts';
