/** Words of the trade that hold a listed one. */
const CRAFT_WORDS = [
  ...['assort', 'retarder', 'retardant', 'bastard file', 'fagoting', 'faggoting', 'rug hooker'],
  ...['pussy willow', 'pussywillow', 'cockscomb', 'cumin', 'shiitake', 'rapeseed'],
  ...['van dyke', 'vandyke', 'dick blick'],
];
/** The matcher reads digits as letters, and so would find words in 455 and 717. */
const NUMBERS = /\b\d+\b/g;

async function loadMatcher() {
  const { englishDataset, englishRecommendedTransformers, RegExpMatcher } =
    await import('obscenity');
  const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...CRAFT_WORDS],
  });
}

/** @type {ReturnType<typeof loadMatcher> | undefined} */
let matcher;

/**
 * Whether a review has an obscene word or a slur, even in disguise. Apple asks for such a filter.
 * It errs both ways, so it only holds a review for staff.
 * @param {{ title: string, body: string }} review
 */
export async function seemsObjectionable({ title, body }) {
  return (await (matcher ??= loadMatcher())).hasMatch(`${title}\n${body}`.replace(NUMBERS, ''));
}
