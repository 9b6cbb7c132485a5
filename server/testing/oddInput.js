/** fast-check generators that spoil a good request, guided by its route's schema. */
import fc from 'fast-check';

const nested = (depth, wrap) => Array.from({ length: depth }).reduce(wrap, 1);

const ODD_TEXTS = [
  ...['', ' ', '\n\r\t', '\0', 'a\0b', '\ud800', 'a\udc00', '\u202eabc', '\ufeff', '\u200b', '\uffff'],
  ...['İıßǅ', 'ﷺ', '👩‍👩‍👧‍👦', 'e\u0301'.repeat(40), '١٢٣', '"', "'", '\\', '%', '_', '*', '-', ',', ':'],
  ...["' or 1=1 --", '" OR NEAR(a b) *', '<b>x</b>', '=1+1', '../../x', '$&$`', '%00', '{"a":1}'],
  ...['__proto__', 'constructor', 'toString', 'null', 'true', 'color:', 'a@b'],
  ...['0', '-1', '1e999', '9'.repeat(10), '9'.repeat(25), '#1001', '#ggg', '#ffffff', 'ffffff'],
  ...['0000-00-00', '0000-01-01', '9999-12-31', '2027-02-30', '+275760-09-13T00:00:00Z', '2027'],
  ...['9999-12-31T23:59:59-23:00', '-000001-01-01T00:00:00Z', '00000000-0000-0000-0000-000000000000'],
  ...['http://', 'https://[', 'javascript:1', '/images/x', 'MN', 'mn', 'PR', 'AE', 'UTC'],
  ...[99, 200, 255, 3000].flatMap((length) => ['x'.repeat(length), '😀'.repeat(length)]),
  'ab '.repeat(66),
]; // prettier-ignore
const ODD_NUMBERS = [0, 1, -1, 0.5, 1e-9, 99, 100, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, -1e308];

const wrongType = fc.constantFrom(
  ...[null, undefined, true, 7, 'text', [], {}, [null], [[]], { length: 1 }],
  nested(500, (inner) => [inner]),
  nested(500, (inner) => ({ inner })),
);

/** Mostly what the schema lets through, since that is what reaches the store's logic. */
function valueFor(schema, ids) {
  const fitting = fittingValueFor(schema, ids);
  return fc.oneof({ arbitrary: fitting, weight: 12 }, wrongType);
}

function fittingValueFor(schema, ids) {
  const types = [schema.type].flat();
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (types.includes('boolean')) return fc.boolean();
  if (types.includes('integer') || types.includes('number')) {
    const bounds = [schema.minimum, schema.maximum].filter((bound) => bound !== undefined);
    return fc.constantFrom(...ODD_NUMBERS, ...bounds, ...bounds, ...bounds);
  }
  if (types.includes('array')) {
    const item = valueFor(schema.items, ids);
    const repeated = (count) => item.map((value) => Array(count).fill(value));
    return fc.oneof(fc.array(item, { maxLength: 3 }), repeated(2), repeated(1));
  }
  if (types.includes('object')) {
    const fields = Object.entries(schema.properties ?? {});
    return fc.record(
      Object.fromEntries(fields.map(([name, field]) => [name, valueFor(field, ids)])),
      { requiredKeys: schema.required ?? [], noNullPrototype: true },
    );
  }
  return oddText(ids);
}

export const oddText = (ids) =>
  fc.oneof(
    { arbitrary: fc.constantFrom(...ODD_TEXTS), weight: 5 },
    { arbitrary: fc.constantFrom(...ids), weight: 2 },
    fc.string({ unit: 'binary' }),
    fc.base64String(),
  );

/** Every place in `example` where the schema has a field, whether or not the example fills it. */
function placesIn(schema, example, path = []) {
  const here = path.length > 0 ? [{ path, schema }] : [];
  if (example === undefined) return here;
  const parts = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [...here, ...parts.flatMap(([key, part]) => placesIn(part, example[key], [...path, key]))];
}

function withValueAt(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  if (typeof whole !== 'object' || whole === null) return whole;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: withValueAt(whole[key], rest, value) });
}

/** Changes to one or two fields of a request like `example`, for `spoil`. */
export function changesFor(schema, example, ids) {
  const changes = placesIn(schema, example).map(({ path, schema: field }) =>
    valueFor(field, ids).map((value) => ({ path, value })),
  );
  const whole = wrongType.map((value) => ({ path: [], value }));
  const change = fc.oneof(whole, ...changes.map((arbitrary) => ({ arbitrary, weight: 10 })));
  return fc.array(change, { minLength: 1, maxLength: 2 });
}

export const spoil = (input, changes) =>
  changes.reduce((spoiled, { path, value }) => withValueAt(spoiled, path, value), input);

/** A good file cut short, with bytes overwritten, or replaced by noise. */
export const brokenFile = (good) =>
  fc.oneof(
    fc.nat(good.length).map((length) => good.subarray(0, length)),
    fc.array(fc.tuple(fc.nat(good.length - 1), fc.nat(255)), { minLength: 1 }).map((blots) => {
      const bytes = Buffer.from(good);
      for (const [at, byte] of blots) bytes[at] = byte;
      return bytes;
    }),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
