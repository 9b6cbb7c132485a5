import { Type } from '@sinclair/typebox';
import { MAX_TAX_RATE_MILLI } from '../limits.js';
import { STATE_NAMES } from '../states.js';
import { Flag, nullable, oneOf, Text, Time } from './common.js';

const STATE_CODES = Object.keys(STATE_NAMES);

/** @typedef {typeof TaxRate.static} TaxRate */
const TaxRate = Type.Object({
  state: oneOf(STATE_CODES),
  rateMilli: Type.Integer({
    minimum: 0,
    maximum: MAX_TAX_RATE_MILLI,
    description: 'Thousandths of a percent: 6875 is 6.875%',
  }),
  taxesShipping: Flag,
  collects: Flag,
});

/** @typedef {typeof TaxChanges.static} TaxChanges */
export const TaxChanges = Type.Object({
  states: Type.Array(TaxRate, { maxItems: STATE_CODES.length }),
});

/** @typedef {typeof TaxTable.static} TaxTable */
export const TaxTable = Type.Object({
  confirmedAt: nullable(Time),
  credit: Type.String({ description: 'Where the preset rates come from' }),
  states: Type.Array(Type.Object({ ...TaxRate.properties, name: Text, note: nullable(Text) })),
});
