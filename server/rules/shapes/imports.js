import { Type } from '@sinclair/typebox';
import { MAX_STOCK } from '../limits.js';
import { Count, Flag, Id, nullable, oneOf, Text, Texts, Time } from './common.js';

/** @typedef {typeof Findings.static} Findings */
const Findings = Type.Object({
  title: Text,
  count: Count,
  lines: Type.Array(Text, { description: 'The first of them, when there are very many' }),
});

/** @typedef {typeof ImportReport.static} ImportReport */
export const ImportReport = Type.Object({
  format: oneOf(['Shopify', 'WooCommerce', 'Etsy']),
  productsAdded: Count,
  productsChanged: Count,
  productsUnchanged: Count,
  variantsAdded: Count,
  variantsChanged: Count,
  uncounted: Type.Integer({ description: 'Variants on sale that the file has no count for' }),
  startingStock: nullable(Count),
  stockKept: Type.Integer({ description: "Variants whose stock is not the file's, and stays" }),
  hasImageLinks: Flag,
  findings: Type.Array(Findings),
});

/** @typedef {typeof ImportOptions.static} ImportOptions */
export const ImportOptions = Type.Object({
  updateStock: Type.Optional(Flag),
  untrackedStock: Type.Optional(Type.Integer({ minimum: 0, maximum: MAX_STOCK })),
});

/** @typedef {typeof ImportSummary.static} ImportSummary */
export const ImportSummary = Type.Object({
  id: Id,
  fileName: Text,
  status: oneOf(['checking', 'ready', 'importing', 'done', 'refused']),
  done: Count,
  total: Count,
  staffName: Text,
  createdAt: Time,
});

/** @typedef {typeof CatalogImport.static} CatalogImport */
export const CatalogImport = Type.Object({
  ...ImportSummary.properties,
  report: nullable(ImportReport),
  refusal: nullable(Text),
});

/** @typedef {typeof ImageCopy.static} ImageCopy */
export const ImageCopy = Type.Object({
  status: oneOf(['idle', 'copying', 'done']),
  total: Count,
  copied: Count,
  failed: Count,
  failures: Texts,
});
