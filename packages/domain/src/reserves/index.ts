export * from './sum-tree.ts';
export * from './verify.ts';
