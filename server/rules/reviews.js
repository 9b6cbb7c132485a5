import { check, text } from './fields.js';

export const RATING_VALUES = [1, 2, 3, 4, 5];
export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 2000;
export const MAX_REVIEW_PHOTOS = 4;

/**
 * The only grounds for reporting or hiding a review. Each applies to every rating alike,
 * as the FTC's review rule (16 CFR 465.7) requires.
 */
export const HIDE_REASONS = {
  abusive: 'Abusive or obscene',
  discriminatory: 'Discriminatory',
  false: 'Clearly false or misleading',
  personal: "Shows someone's personal details",
  confidential: 'Shows confidential information',
  fake: 'Likely fake',
  unrelated: 'Not about the product or the store',
};

/** @typedef {keyof typeof HIDE_REASONS} HideReason */

/**
 * The word filter stopped it, and staff have yet to decide.
 * @param {{ hidden: boolean, hiddenReason: HideReason | null }} review
 */
export const isHeld = ({ hidden, hiddenReason }) => hidden && hiddenReason === null;

export const reviewRules = {
  rating: check(
    (/** @type {number} */ rating) => !RATING_VALUES.includes(rating) && 'Choose 1 to 5 stars.',
  ),
  title: text('The title', { min: 0, max: MAX_TITLE_LENGTH }),
  body: text('Your review', { min: 10, max: MAX_BODY_LENGTH }),
  photoIds: check(
    (/** @type {string[] | undefined} */ ids = []) =>
      ids.length > MAX_REVIEW_PHOTOS && `Add at most ${MAX_REVIEW_PHOTOS} photos.`,
  ),
};

export const reasonRules = {
  reason: check(
    (/** @type {string} */ reason) =>
      !Object.keys(HIDE_REASONS).includes(reason) &&
      `Choose one of these reasons: ${Object.keys(HIDE_REASONS).join(', ')}.`,
  ),
};

/** Some people give their email address as their name. @param {string} displayName */
export const authorNameOf = (displayName) =>
  /\S@\S/.test(displayName) ? 'A crafter' : displayName;

/** @param {number[]} histogram How many reviews gave 1 star, 2 stars, and so on. */
export function summarizeRatings(histogram) {
  const ratingCount = histogram.reduce((sum, count) => sum + count, 0);
  const stars = histogram.reduce((sum, count, index) => sum + count * RATING_VALUES[index], 0);
  return { ratingCount, ratingAvg: ratingCount && Math.round((stars * 100) / ratingCount) / 100 };
}

/** @param {string} photoId */
export const reviewPhotoUrl = (photoId) => `/api/review-photos/${photoId}`;
