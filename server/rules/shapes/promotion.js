import { Type } from '@sinclair/typebox';
import { Cents, CentsGiven, Count, Flag, Id, nullable, oneOf, Text, Time } from './common.js';

const Kind = oneOf(['percent', 'fixed']);

/** What a code gives, which is enough for the app to preview a discount. @typedef {typeof Offer.static} Offer */
export const Offer = Type.Object({
  code: Text,
  kind: Kind,
  value: Type.Integer({ description: 'A percent, or cents' }),
  minSubtotalCents: Cents,
});

/** @typedef {typeof Banner.static} Banner */
export const Banner = Type.Object({
  id: Id,
  ...Offer.properties,
  code: nullable(Text),
  headline: Text,
  endsAt: Time,
});

/** @typedef {typeof Promotion.static} Promotion */
export const Promotion = Type.Object({
  ...Banner.properties,
  startsAt: Time,
  firstDay: Type.String({ description: "YYYY-MM-DD in the store's time zone" }),
  lastDay: Type.String({ description: 'The last day on which it applies' }),
  maxUses: nullable(Count),
  maxUsesPerShopper: nullable(Count),
  uses: Count,
  showInBanner: Flag,
  notifiedAt: nullable(Time),
});

const Typed = Type.String({ maxLength: 1000 });
const When = Type.String({
  maxLength: 100,
  description: "ISO 8601. A date alone is that whole day in the store's time zone",
});
const Limit = nullable(Type.Integer({ minimum: -1e9, maximum: 1e9 }));

/** @typedef {typeof PromotionFields.static} PromotionFields */
export const PromotionFields = Type.Partial(
  Type.Object({
    code: nullable(Typed),
    headline: Typed,
    kind: Kind,
    value: CentsGiven,
    minSubtotalCents: CentsGiven,
    startsAt: When,
    endsAt: When,
    maxUses: Limit,
    maxUsesPerShopper: Limit,
    showInBanner: Flag,
  }),
);
