import { Type } from '@sinclair/typebox';
import { Cents, Count, Flag, Id, nullable, Text, Time } from './common.js';

/** @typedef {typeof WishlistItem.static} WishlistItem */
export const WishlistItem = Type.Object({
  id: Id,
  productId: Id,
  variantId: nullable(Id),
  addedAt: Time,
  available: Type.Boolean({ description: 'False once it is no longer sold' }),
  inStock: Flag,
  title: Text,
  label: Type.String({ description: "The saved variant's, or empty" }),
  imageUrl: nullable(Text),
  priceCents: nullable(Cents),
  compareAtCents: nullable(Cents),
  hasPriceRange: Flag,
});

/** @typedef {typeof StashItem.static} StashItem */
export const StashItem = Type.Object({
  id: Id,
  productId: Id,
  variantId: Id,
  boughtAt: nullable(Time),
  paidCents: nullable(Cents),
  note: Text,
  available: Flag,
  title: Text,
  label: Text,
  imageUrl: nullable(Text),
  colorHex: nullable(Text),
});

/** @typedef {typeof Owned.static} Owned */
export const Owned = Type.Object({ productId: Id, variantId: Id, boughtAt: nullable(Time) });

/** @typedef {typeof RestockAlert.static} RestockAlert */
export const RestockAlert = Type.Object({ variantId: Id });

/** @typedef {typeof WaitingCount.static} WaitingCount */
export const WaitingCount = Type.Object({ variantId: Id, waiting: Count });
