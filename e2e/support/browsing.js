import { expect } from './test.js';

/** Product cards are the links that show a price. */
export const cards = (page) => page.getByRole('link').filter({ hasText: /\$\d/, visible: true });

/** A grid reuses its cells, so their order on the page is not their order in the document. */
const titlesInOrder = (page) =>
  cards(page).evaluateAll((links) =>
    links
      .map((link) => ({ box: link.getBoundingClientRect(), text: link.innerText }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ text }) => text.split('\n').find((line) => /\w/.test(line))),
  );

export const expectCards = (page, titles) => expect.poll(() => titlesInOrder(page)).toEqual(titles);
