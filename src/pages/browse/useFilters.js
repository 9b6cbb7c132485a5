/** @import { Facet } from '../../../server/rules/search.js' */
/** @import { ProductQuery } from '../../../server/rules/shapes/search.js' */
import { useRoute } from '@react-navigation/native';
import { MAX_CENTS, MAX_QUERY_LENGTH } from '../../../server/rules/limits.js';
import { FACETS, SORTS, valuesOf } from '../../../server/rules/search.js';
import { useUser } from '../../state/session';
import { usePageNavigation } from '../navigation';

const FILTER_NAMES = /** @type {const} */ ([
  ...FACETS,
  'minPriceCents',
  'maxPriceCents',
  'inStock',
  'hideOwned',
]);

/** @typedef {ReturnType<typeof useFilters>} Filters */

const centsIn = (text = '') => (/^\d+$/.test(text) ? Math.min(Number(text), MAX_CENTS) : undefined);

/**
 * A grid's search text, sort and filters. They are the page's params, under the API's names, so
 * they survive a reload and can be shared. A param that makes no sense is passed over.
 */
export function useFilters() {
  const navigation = usePageNavigation();
  const { params = {} } = /** @type {import('../navigation').PageProps['route']} */ (useRoute());
  const isSignedIn = Boolean(useUser());

  /** @type {ProductQuery} */
  const asked = {
    query: params.query?.slice(0, MAX_QUERY_LENGTH) || undefined,
    sort: SORTS.find((sort) => sort === params.sort),
    minPriceCents: centsIn(params.minPriceCents),
    maxPriceCents: centsIn(params.maxPriceCents),
    inStock: params.inStock === 'true' || undefined,
    hideOwned: (isSignedIn && params.hideOwned === 'true') || undefined,
    ...Object.fromEntries(FACETS.map((facet) => [facet, params[facet] || undefined])),
  };

  /** @param {Record<string, string | number | boolean | undefined>} changes */
  function set(changes) {
    const texts = Object.entries(changes).map(([name, value]) => [
      name,
      value || value === 0 ? String(value) : undefined,
    ]);
    navigation.setParams(Object.fromEntries(texts));
  }

  return {
    asked,
    isFiltered: FILTER_NAMES.some((name) => asked[name] !== undefined),
    set,
    clear: () => set(Object.fromEntries(FILTER_NAMES.map((name) => [name, undefined]))),
    /** @type {(facet: Facet, value: string) => void} */
    toggle(facet, value) {
      const chosen = valuesOf(asked[facet]);
      const next = chosen.includes(value)
        ? chosen.filter((other) => other !== value)
        : [...chosen, value];
      set({ [facet]: next.join(',') });
    },
  };
}
