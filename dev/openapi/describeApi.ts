import { readdirSync } from 'node:fs';
import { errorStatus } from '@meokjul/domain/errors';
import { firmRoutes } from '@meokjul/domain/firm';
import { mediaRoutes, PDF_MIME, uploadFields } from '@meokjul/domain/media';
import type { Route } from '@meokjul/domain/route';
import { z } from 'zod';
import manifest from '../../package.json';

const folder = new URL('../../domain/src/', import.meta.url);
const modules = await Promise.all(
  readdirSync(folder)
    .filter(file => file.endsWith('.ts'))
    .sort()
    .map(file => import(new URL(file, folder).href)),
);
const exported = modules.flatMap(module => Object.entries(module));

/** Every route that domain exports. `logRoutes.post` is the operation `log.post`, under the tag `log`. */
const operations = exported.flatMap(([name, value]) => {
  const [, tag, many] = /^(\w+)Route(s?)$/.exec(name) ?? [];
  return Object.entries<Route>(tag ? (many ? value : { read: value }) : {}).map(
    ([key, route]) => ({ tag, id: `${tag}.${key}`, route }),
  );
});

for (const [name, value] of exported) {
  if (value instanceof z.ZodObject) {
    z.globalRegistry.add(value, { id: name[0].toUpperCase() + name.slice(1) });
  }
}

const schemas = {};

/** Named objects go to `schemas`. As input they differ, since defaults may be left out. */
function describe(schema: z.ZodType, io: 'input' | 'output') {
  const suffix = io === 'input' ? 'Input' : '';
  const described = z.toJSONSchema(z.object({ whole: schema }), {
    io,
    override({ jsonSchema: node }) {
      if (node.format) {
        delete node.pattern;
      }
      // Replies may gain fields.
      if (node.additionalProperties === false) {
        delete node.additionalProperties;
      }
      for (const bound of ['minimum', 'maximum']) {
        if (Math.abs(node[bound]) === Number.MAX_SAFE_INTEGER) {
          delete node[bound];
        }
      }
    },
  });
  const { properties, $defs = {} } = JSON.parse(
    JSON.stringify(described).replace(
      /#\/\$defs\/(\w+)/g,
      `#/components/schemas/$1${suffix}`,
    ),
  );
  for (const [name, definition] of Object.entries($defs)) {
    schemas[name + suffix] = definition;
  }
  return properties.whole;
}

const fieldsOf = ({ shape }: z.ZodObject) => describe(z.object(shape), 'input');
const asJson = schema => ({ 'application/json': { schema } });
const bytes = { type: 'string', format: 'binary' };

function parametersOf({ path, query }: Route) {
  const { properties = {}, required = [] } = query ? fieldsOf(query) : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function requestOf(route: Route) {
  if (route !== mediaRoutes.upload) {
    return route.body && asJson(describe(route.body, 'input'));
  }
  const schema = fieldsOf(uploadFields);
  schema.properties.file = { ...bytes, description: 'Must be the last part.' };
  schema.required.push('file');
  return { 'multipart/form-data': { schema } };
}

function replyOf(route: Route) {
  if (route === mediaRoutes.fetch) {
    const types = ['image/jpeg', 'image/png', PDF_MIME];
    return Object.fromEntries(types.map(type => [type, { schema: bytes }]));
  }
  const schema = describe(route.reply, 'output');
  return route === firmRoutes.legalPage
    ? { 'text/html': { schema } }
    : asJson(schema);
}

const always = () => true;
const writes = (route: Route) => route.method !== 'GET';
const signsIn = (route: Route) => route.access !== 'public';

/** What each status means, and which routes may answer with it. */
const failures: Record<number, [string, (route: Route) => unknown]> = {
  400: ['The request cannot be read.', always],
  401: [
    'Not signed in, or a wrong password or code.',
    route => signsIn(route) || writes(route),
  ],
  403: ['The caller may not do this.', signsIn],
  404: ['It does not exist, or the caller may not see it.', always],
  409: ["The record's state does not allow this.", writes],
  413: ['The body or the file is too large.', writes],
  422: [
    'A field or the file is unusable.',
    route => writes(route) || route.query,
  ],
  429: ['A limit was reached.', always],
  500: ['A fault in the server.', always],
  503: ['The database is away. Try again.', always],
  507: ["The server's disk is full.", always],
};

const failureOf = (status: number) => ({
  description: failures[status][0],
  content: asJson({
    allOf: [{ $ref: '#/components/schemas/Error' }],
    properties: {
      code: {
        enum: Object.keys(errorStatus)
          .filter(code => errorStatus[code] === status)
          .sort(),
      },
    },
  }),
});
const statuses = [...new Set(Object.values(errorStatus))];

const byFieldPath = z.record(z.string(), z.string()).optional();
const errorBody = z.object({
  code: z.string(),
  message: z.string().describe('In English, for developers.'),
  fields: byFieldPath.describe("Each faulty field's code, by dotted path."),
  details: byFieldPath.describe('The characters at fault, by dotted path.'),
});

const callers = {
  public: 'Needs no sign-in.',
  user: 'For anybody signed in, within what they may see.',
  staff: 'For staff and admins.',
  admin: 'For admins.',
};

/** The OpenAPI document of domain's routes, as JSON text. */
export function describeApi() {
  const paths = {};
  for (const { tag, id, route } of operations) {
    const content = requestOf(route);
    const path = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[route.method.toLowerCase()] = {
      operationId: id,
      tags: [tag],
      summary: route.summary,
      description: callers[route.access],
      security: signsIn(route) ? [{ accessToken: [] }] : [],
      parameters: parametersOf(route),
      requestBody: content && { required: true, content },
      responses: Object.fromEntries([
        [
          route.status ?? 200,
          { description: 'Done.', content: replyOf(route) },
        ],
        ...statuses
          .filter(status => failures[status][1](route))
          .map(status => [
            status,
            { $ref: `#/components/responses/Error${status}` },
          ]),
      ]),
    };
  }
  return JSON.stringify({
    openapi: '3.1.0',
    info: {
      title: 'Meokjul',
      version: manifest.version,
      description:
        'Made by `npm run openapi`. Conventions and the socket are in api.md.',
    },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: Object.fromEntries(
        statuses
          .toSorted()
          .map(status => [`Error${status}`, failureOf(status)]),
      ),
      schemas: { Error: describe(errorBody, 'output'), ...schemas },
    },
  });
}
