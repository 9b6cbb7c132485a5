/** @import { Card, ProductList } from '../../rules/shapes/search.js' */

/** A product's card is replaced, never changed, so its JSON is good for as long as it lives. */
const written = /** @type {WeakMap<Card, string>} */ (new WeakMap());

/** @param {Card} card */
function cardJson(card) {
  let json = written.get(card);
  if (!json) written.set(card, (json = JSON.stringify(card)));
  return json;
}

/**
 * Writing each card out anew would take a seventh of the request's time.
 * @param {ProductList} list
 */
export const listJson = ({ items, ...rest }) =>
  `{"items":[${items.map(cardJson).join()}],${JSON.stringify(rest).slice(1)}`;
