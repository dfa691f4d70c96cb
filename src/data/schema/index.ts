// Quantities are integer thousandths, money is integer hundredths, and tax rates are hundredths of a percent.
// Instants are milliseconds since 1970 UTC, and days are YYYY-MM-DD.
// Drizzle cannot describe triggers or WITHOUT ROWID, so those are in the migrations only.
// No check lists the kinds of record or the types of movement, so that a new one needs no migration.

export { freedKey } from './expressions';
export * from './business';
export * from './guard';
export * from './items';
export * from './records';
export * from './stock';
export * from './unfinished';
