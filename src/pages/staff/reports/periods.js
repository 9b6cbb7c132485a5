/** @import { DateRange } from '../../../../server/rules/shapes/fulfilment.js' */
import { DAY_FORMAT } from '../../../components/DateField';
import { storeClock } from '../storeClock';

/** @type {[label: string, unit: 'month' | 'quarter' | 'year', ago: number][]} */
const PERIODS = [
  ['This month', 'month', 0],
  ['Last month', 'month', 1],
  ['This quarter', 'quarter', 0],
  ['Last quarter', 'quarter', 1],
  ['This year', 'year', 0],
  ['Last year', 'year', 1],
];

/**
 * The usual periods of a tax return, counted from today on the store's clock.
 * @param {string} timeZone
 * @returns {(DateRange & { label: string })[]}
 */
export function usualPeriods(timeZone) {
  const today = storeClock(Date.now(), timeZone);
  return PERIODS.map(([label, unit, ago]) => {
    const within = today.clone().subtract(ago, unit);
    return {
      label,
      from: within.clone().startOf(unit).format(DAY_FORMAT),
      to: within.endOf(unit).format(DAY_FORMAT),
    };
  });
}
