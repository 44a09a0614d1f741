export * from './create-api.ts';
export * from './problem.ts';
export type * from './routes.ts';
