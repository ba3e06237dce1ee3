import { deepStrictEqual } from 'node:assert';
import { mediaRoutes, type MediaFile } from '@meokjul/domain/media';
import {
  pathOf,
  type Arguments,
  type Reply,
  type Route,
} from '@meokjul/domain/route';

/** Calls the API over HTTP. Every good reply is checked against its route's schema. */
export function createClient(
  serverUrl: () => string,
  token: () => Promise<string | undefined> = async () => undefined,
) {
  /** The status and body, whatever they are. */
  async function request<R extends Route>(
    route: R,
    { params, query = {}, body }: Arguments<R> = {},
  ) {
    const bearer = await token();
    const isJson = body !== undefined && !(body instanceof FormData);
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined),
    );
    const response = await fetch(
      `${serverUrl()}${pathOf(route, params)}?${search}`,
      {
        method: route.method,
        headers: {
          ...(bearer && { authorization: `Bearer ${bearer}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      },
    );
    const type = response.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await response.arrayBuffer());
    const reply = type.includes('json')
      ? JSON.parse(bytes.toString())
      : type.startsWith('text/')
        ? bytes.toString()
        : bytes;
    if (response.ok) {
      // Parsing drops unknown fields, so this also catches a reply that says too much.
      deepStrictEqual(reply, route.reply.parse(reply));
    }
    return { status: response.status, headers: response.headers, body: reply };
  }

  /** The reply, or an error unless it has the route's own status. */
  async function call<R extends Route>(
    route: R,
    args?: Arguments<R>,
  ): Promise<Reply<R>> {
    const { status, body } = await request(route, args);
    if (status !== (route.status ?? 200)) {
      throw new Error(
        `${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  }

  return {
    request,
    call,
    upload: (...form: Parameters<typeof uploadForm>): Promise<MediaFile> =>
      call(mediaRoutes.upload, { body: uploadForm(...form) }),
  };
}

export function uploadForm(
  bytes: Uint8Array,
  fields: Record<string, string>,
  fileName = 'photo.jpg',
) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([bytes]), fileName);
  return form;
}
