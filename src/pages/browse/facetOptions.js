/** @import { Facet } from '../../../server/rules/search.js' */
/** @import { ProductList, ProductQuery } from '../../../server/rules/shapes/search.js' */
import upperFirst from 'lodash/upperFirst';
import { cutWording, GLITTER_CUTS } from '../../../server/rules/facts.js';
import { FACETS, valuesOf } from '../../../server/rules/search.js';
import { withCommas } from '../../../server/rules/wording.js';
import { useCollectionsQuery } from '../../state/catalog';
import { colorOfTag } from './palette';

/**
 * @typedef {object} FacetOption
 * @property {Facet} facet
 * @property {string} value
 * @property {string} heading
 * @property {string} name
 * @property {string} label The name, with its count once that is known.
 * @property {boolean} isChosen
 * @property {string} [colorHex]
 */

/** @type {Record<Facet, { heading: string, name: (value: string) => string }>} */
const WORDING = {
  collection: { heading: 'Collection', name: upperFirst },
  color: { heading: 'Color', name: upperFirst },
  finish: { heading: 'Finish', name: upperFirst },
  cut: {
    heading: 'Glitter cut',
    name: (cut) =>
      cut in GLITTER_CUTS ? cutWording(/** @type {keyof typeof GLITTER_CUTS} */ (cut)) : cut,
  },
  amount: { heading: 'Amount', name: (amount) => amount },
  suits: { heading: 'Project', name: (use) => `For ${use}` },
  skinSafe: { heading: 'Safety', name: (is) => (is === 'true' ? 'Skin-safe' : 'Not for skin') },
  flammable: { heading: 'Safety', name: (is) => (is === 'true' ? 'Flammable' : 'Not flammable') },
};

/**
 * Every value that can be filtered on, and those already chosen even if they now find nothing.
 * They are in order of name, so that none moves when the counts change.
 * @param {ProductQuery} asked
 * @param {ProductList['facets'] | undefined} facets
 * @returns {FacetOption[]}
 */
export function useFacetOptions(asked, facets) {
  const collections = useCollectionsQuery().data?.items ?? [];
  const titles = new Map(collections.map(({ slug, title }) => [slug, title]));

  return FACETS.flatMap((facet) => {
    const chosen = valuesOf(asked[facet]);
    const counts = new Map(facets?.[facet]?.map(({ value, count }) => [value, count]));
    return [...new Set([...counts.keys(), ...chosen])].sort(byNumbersThenText).map((value) => {
      const name = (facet === 'collection' && titles.get(value)) || WORDING[facet].name(value);
      return {
        facet,
        value,
        heading: WORDING[facet].heading,
        name,
        label: facets ? `${name} (${withCommas(counts.get(value) ?? 0)})` : name,
        isChosen: chosen.includes(value),
        colorHex: facet === 'color' ? colorOfTag(value) : undefined,
      };
    });
  });
}

const byNumbersThenText = new Intl.Collator('en-US', { numeric: true }).compare;
