// Generates requests that differ from a valid one in one place.
import fc from 'fast-check';

const AWKWARD_STRINGS = [
  ...['', ' ', '\0', '\ud800', '\r\n', '%', '\\', "'", '"', '{}', ':*', '&|!(', '../..', '=1+1', '🏠', '‮', 'İß'],
  ...['null', '-1', '1e99', '0.5', '2147483648', '9007199254740993', '__proto__', 'constructor', 'toString'],
  ...['0000-00-00', '2027-02-30', '1900-01-01', '2099-12-31', '2027-03-28T02:30:00Z', '2027-01-01T00:00:00+99:99'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', 'javascript:alert(1)', 'http://'],
  ...[[], [null], ['x', 'y'], [1e99, {}], ['\0', '\0'], { a: 1 }].map((cursor) =>
    Buffer.from(JSON.stringify(cursor)).toString('base64url'),
  ),
  'é'.repeat(1500),
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 32_768, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, -1e308];
const RAW_BODIES = ['', '{', 'null', '[]', '"text"', '{"__proto__":{}}', '['.repeat(20_000) + ']'.repeat(20_000)];
const CONTENT_TYPES = [
  'application/json',
  'application/x-www-form-urlencoded',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=cut',
  ';',
];
const CUT_FORM = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4';

const text = fc.oneof(fc.constantFrom(...AWKWARD_STRINGS), fc.string({ unit: 'binary', maxLength: 30 }));
const anything = fc.oneof(text, fc.constantFrom(...AWKWARD_NUMBERS, null, undefined), fc.jsonValue({ maxDepth: 2 }));

/** Values that the schema lets through, or nearly: these reach the rules and the database. */
function nearlyValid(schema = {}) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { minimum, maximum, maxLength = 50, maxItems = 3, properties = {}, required = [] } = schema;
  const limits = [minimum, maximum].filter(Number.isFinite);
  const byType = {
    boolean: () => fc.boolean(),
    integer: () => fc.constantFrom(...AWKWARD_NUMBERS, ...limits, ...limits),
    number: () => byType.integer(),
    string: () => {
      const longest = ['x', 'é', '🏠', ' '].map((character) => character.repeat(Math.min(maxLength, 5000)));
      return fc.oneof(text, schema.pattern?.includes('{12}') ? fc.uuid() : fc.constantFrom(...longest));
    },
    array: () =>
      fc
        .tuple(nearlyValid(schema.items), fc.constantFrom(0, 1, 2, Math.min(maxItems, 300)))
        .map(([item, length]) => Array(length).fill(item)),
    object: () => {
      const fields = Object.entries(properties).map(([name, field]) => [name, nearlyValid(field)]);
      return fields.length > 0
        ? fc.record(Object.fromEntries(fields), { requiredKeys: required })
        : fc.dictionary(text, anything);
    },
  };
  return byType[[schema.type].flat()[0]]?.() ?? anything;
}

/** The values most likely to pass a schema and upset the database, which chance alone would often miss. */
function alwaysTried({ type, format, minimum = -1, maximum = 2 ** 31 } = {}) {
  if (format === 'date') return ['1900-01-01', '2099-12-31', '2027-02-30'];
  const byType = { string: ['a\0b', ' '], integer: [minimum, maximum], number: [minimum, maximum], array: [[]] };
  return [null, ...(byType[[type].flat()[0]] ?? [])];
}

const valueFor = (schema) =>
  fc.oneof({ weight: 3, arbitrary: nearlyValid(schema) }, { weight: 1, arbitrary: anything });
const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value ?? null)).toWellFormed();

/** Every place in a body, as a path and its schema. In a list, the first item stands for all. */
const placesIn = (schema, path = []) =>
  [...Object.entries(schema.properties ?? {}), ...(schema.items ? [[0, schema.items]] : [])].flatMap(([key, inner]) => [
    { path: [...path, key], schema: inner },
    ...placesIn(inner, [...path, key]),
  ]);

function replaceAt(container, [key, ...rest], value) {
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = rest.length > 0 ? replaceAt(copy[key], rest, value) : value;
  return copy;
}

function withParameter(request, template, { in: place, name }, value) {
  const [pathname, search] = request.path.split('?');
  const segments = pathname.split('/');
  const query = new URLSearchParams(search);
  if (place === 'path') segments[template.split('/').indexOf(`{${name}}`)] = encodeURIComponent(asText(value));
  else {
    query.delete(name);
    for (const each of Array.isArray(value) ? value.slice(0, 3) : [value]) query.append(name, asText(each));
  }
  return { ...request, path: `${segments.join('/')}?${query}` };
}

/** A file that starts like the valid one, and so passes for its kind, then goes wrong. */
const spoiledFile = fc
  .tuple(fc.double({ min: 0, max: 1, noNaN: true }), fc.uint8Array({ maxLength: 300 }), text)
  .map(([kept, tail, name]) => (request) => {
    const valid = Buffer.from(request.file.content);
    const content = Buffer.concat([valid.subarray(0, Math.ceil(valid.length * kept)), tail]);
    return { ...request, file: { ...request.file, name, content } };
  });

const rawBody = fc
  .tuple(
    fc.oneof(fc.constantFrom(...RAW_BODIES, CUT_FORM, 'x'.repeat(300_000)), fc.uint8Array()),
    fc.constantFrom(...CONTENT_TYPES),
  )
  .map(([body, type]) => ({ path }) => ({ path, body, headers: { 'content-type': type } }));

const badHeader = fc
  .tuple(
    fc.constantFrom('authorization', 'cookie', 'origin', 'accept-encoding', 'accept-language', 'range'),
    fc.string(),
  )
  .map(([name, value]) => ({ path, json }) => ({ path, json, headers: { [name]: value } }));

/**
 * Functions that each spoil a valid request for one operation of the OpenAPI document, a few for every place in it.
 * @returns {((request: object) => object)[]}
 */
export function generateSpoilers({ method, template, operation, valid }, { seed, perPlace }) {
  const bodySchema = operation.requestBody?.content['application/json']?.schema ?? {};
  let nextSeed = [...(method + template)].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1e9, seed);
  const sample = (arbitrary) => fc.sample(arbitrary, { seed: (nextSeed += 1), numRuns: perPlace });
  const valuesFor = (schema) => [...alwaysTried(schema), ...sample(valueFor(schema))];

  return [
    ...sample(badHeader),
    ...(method === 'GET' ? [] : sample(rawBody)),
    ...(valid.file ? [...sample(spoiledFile), ...sample(spoiledFile)] : []),
    ...Object.keys(valid.fields ?? {}).flatMap((name) =>
      valuesFor({ type: 'string' }).map((value) => (request) => ({
        ...request,
        fields: { ...request.fields, [name]: asText(value) },
      })),
    ),
    ...(operation.parameters ?? []).flatMap((parameter) =>
      valuesFor(parameter.schema).map((value) => (request) => withParameter(request, template, parameter, value)),
    ),
    ...placesIn(bodySchema).flatMap(({ path, schema }) =>
      valuesFor(schema).map((value) => (request) => ({ ...request, json: replaceAt(request.json, path, value) })),
    ),
  ];
}
