import pg from 'pg';

/** Amounts arrive as bigint and days as text. Set for each pool, since other libraries expect pg's defaults. */
export function columnParsers(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, BigInt);
  types.setTypeParser(pg.types.builtins.DATE, String);
  return types;
}
