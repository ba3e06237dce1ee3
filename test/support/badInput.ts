import { z } from 'zod';

/** JSON text that is put into a request as it stands, since no value would be written that way. */
class Raw {
  constructor(readonly json: string) {}
}

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const INT4 = 2 ** 31;

const anywhere = [
  ...[undefined, null, true, 7, 'x', [], {}, [[]], [null]],
  { toString: 1, valueOf: 1 },
  new Raw('{"__proto__":{"role":"admin"}}'),
  new Raw('1e999'),
];

const texts = [
  ...['', ' ', '\u200b', '__proto__', 'constructor', '%_\\', "';--", '😀'],
  ...['한\0글'.repeat(5), '\ud800한글'.repeat(5), '\r\nBcc: a@example.com'],
  ...['0', '-1', String(INT4), '9'.repeat(15), '9'.repeat(20), UNKNOWN_ID],
];
const days = [
  ...['0000-01-01', '1990-01-01', '2026-02-30', '2199-12-31', '9999-12-31'],
];
const numbers = [
  ...[0, -1, 0.001, 1e-300, 2 ** 15, INT4, -INT4 - 1, 1e21, 1e308, -1e308],
  Number.MAX_SAFE_INTEGER,
];

const atAndPast = (limit: number | undefined, step: number) =>
  limit === undefined ? [] : [limit, limit + step];

/** What is wrong for, or at the very edge of, a node of a JSON Schema. */
function edgesOf(node, good) {
  switch (node.type) {
    case 'string':
      return [
        ...texts,
        ...(node.enum ?? []),
        ...(node.format === 'date' ? days : []),
        ...atAndPast(node.maxLength, 1).map(length => '뷁'.repeat(length)),
        ...(good ? [`${good}\0`, `\udc00${good}`] : []),
      ];
    case 'integer':
    case 'number':
      return [
        ...numbers,
        ...atAndPast(node.maximum, 1),
        ...atAndPast(node.minimum, -1),
      ];
    case 'array':
      return atAndPast(node.maxItems, 1).map(length =>
        Array(length).fill(good?.[0] ?? createValidValue(node.items)),
      );
    default:
      return [];
  }
}

/** Values of nearly `bytes` that make careless code recurse, backtrack or report a fault for each element. */
function floodsOf(node, bytes: number) {
  const times = (unit: string) =>
    unit.repeat(bytes / Buffer.byteLength(unit) - 10);
  const nested = (open: string, close: string) => {
    const depth = bytes / (open.length + close.length) - 10;
    return new Raw(`${open.repeat(depth)}0${close.repeat(depth)}`);
  };
  const byType = {
    string: () => [
      `a${times('\u0301\u0323')}`,
      `1${times(' ')}!`,
      `${times('1')}!`,
      `a@${times('a.')}!`,
    ],
    array: () => [nested('[', ']'), new Raw(`[${times('{},')}{}]`)],
    object: () => [nested('{"a":', '}')],
  };
  return byType[node.type]?.() ?? [];
}

const branchesOf = node =>
  (node.anyOf ?? node.oneOf ?? node.allOf)?.flatMap(branchesOf) ??
  [node.type].flat().map(type => ({ ...node, type }));

/** A likely good value, for a part that the good request leaves out. */
function createValidValue(schema) {
  const [node] = branchesOf(schema);
  const byType = {
    string: () =>
      ({ uuid: UNKNOWN_ID, date: '2026-03-02' })[node.format] ??
      '열두 글자를 적어 둡니다',
    array: () => (node.prefixItems ?? [node.items]).map(createValidValue),
    object: () =>
      Object.fromEntries(
        node.required?.map(key => [
          key,
          createValidValue(node.properties[key]),
        ]) ?? [],
      ),
    boolean: () => true,
  };
  return node.const ?? node.enum?.[0] ?? byType[node.type]?.() ?? 1;
}

/** Each node of `schema`, with a function `put` that sets its value in an otherwise valid input. */
function* walkSchema(schema, good, path = '', put = value => value) {
  for (const node of branchesOf(schema)) {
    yield { node, good, path, put };
    if (node.type === 'array') {
      const [first, ...rest] = good ?? createValidValue(node);
      const item = node.prefixItems?.[0] ?? node.items;
      yield* walkSchema(item, first, `${path}.0`, one => put([one, ...rest]));
    }
    const fields = Object.entries(node.properties ?? {});
    const tags = fields.flatMap(([key, field]) =>
      field.const ? [[key, field.const]] : [],
    );
    for (const [key, field] of fields) {
      const whole = {
        ...createValidValue(node),
        ...good,
        ...Object.fromEntries(tags),
      };
      yield* walkSchema(field, whole[key], `${path}.${key}`, one =>
        put({ ...whole, [key]: one }),
      );
    }
  }
}

const RAW_MARK = 'raw goes here';

/** The valid input `good` as JSON, with one node replaced at a time. An input of kind `flood` has about `floodBytes` bytes. */
export function* generateBadInputs(
  schema: z.ZodType,
  good: unknown,
  floodBytes: number,
) {
  const described = z.toJSONSchema(schema, { io: 'input' });
  for (const { node, path, put, ...location } of walkSchema(described, good)) {
    const jsonWith = (value: unknown) =>
      value instanceof Raw
        ? JSON.stringify(put(RAW_MARK)).replace(`"${RAW_MARK}"`, value.json)
        : (JSON.stringify(put(value)) ?? '');
    if (node.type === 'null') {
      continue;
    }
    for (const value of [...anywhere, ...edgesOf(node, location.good)]) {
      const json = jsonWith(value);
      const fits = json && schema.safeParse(JSON.parse(json)).success;
      yield { path, json, kind: fits || !json ? 'edge' : 'wrong' };
    }
    for (const value of floodsOf(node, floodBytes)) {
      yield {
        path,
        kind: 'flood',
        get json() {
          return jsonWith(value);
        },
      };
    }
  }
}
