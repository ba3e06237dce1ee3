import { z } from 'zod';
import { fieldIssue, plainText } from './fields';

/** The least that a caller must be. Rules about single records come on top. */
export type Access = 'public' | 'user' | 'staff' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** 200 unless set. */
  status?: 201;
}

export const route = <const R extends Route>(definition: R) => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<R extends Route> = Record<ParamNames<R['path']>, string>;
export type Query<R extends Route> = z.output<R['query']>;
export type Body<R extends Route> = z.output<R['body']>;
export type Reply<R extends Route> = z.output<R['reply']>;

/** What a client hands over to call a route. */
export type Arguments<R extends Route> = ([ParamNames<R['path']>] extends [
  never,
]
  ? { params?: undefined }
  : { params: Params<R> }) &
  (R['body'] extends z.ZodType
    ? { body: z.input<R['body']> }
    : { body?: undefined }) & {
    query?: z.input<R['query']>;
  };

export const pathOf = ({ path }: Route, params: Record<string, string> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );

/** Names a create, so that sending it again changes nothing. */
export const clientId = plainText.min(1).max(64).optional();

export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
  before: z
    .string()
    .regex(/^\d{1,15}$/, fieldIssue('invalid'))
    .optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
