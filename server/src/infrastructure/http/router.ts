import { hasAccess } from '@meokjul/domain/accounts';
import { Refusal } from '@meokjul/domain/errors';
import { id } from '@meokjul/domain/fields';
import {
  pathOf,
  type Body,
  type Params,
  type Query,
  type Reply,
  type Route,
} from '@meokjul/domain/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Actor, Context, Identify, Transaction } from '../context';
import { transact } from '../database/transact';
import { once } from './once';
import { validated, validatedPairs } from './refusals';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

/** A request that has passed its route's access level and schemas. */
export interface Call<R extends Route> {
  actor: R['access'] extends 'public' ? null : Actor;
  params: Params<R>;
  query: Query<R>;
  body: Body<R>;
  request: FastifyRequest;
  response: FastifyReply;
}

type Handler<R extends Route, C> = (
  context: C,
  call: Call<R>,
) => Promise<Reply<R>>;

export function createRouter(
  app: FastifyInstance,
  context: Context,
  identify: Identify,
) {
  const routes: Route[] = [];

  /** Serves a read, or a write that runs its own transactions. */
  function serve<R extends Route>(route: R, handler: Handler<R, Context>) {
    routes.push(route);
    app.route({
      method: route.method,
      url: route.path,
      async onRequest(request) {
        if (route.access !== 'public') {
          request.actor = await identify(
            context,
            request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
          );
          if (!hasAccess(request.actor, route.access)) {
            throw new Refusal('forbidden');
          }
        }
      },
      async handler(request, response) {
        const call = {
          actor: request.actor,
          params: checkedParams(request.params as Record<string, string>),
          query:
            route.query &&
            validatedPairs(
              route.query,
              Object.entries(request.query as object),
            ),
          body: route.body && validated(route.body, request.body ?? {}),
          request,
          response,
        } as Call<R>;
        response.code(route.status ?? 200);
        return handler(context, call);
      },
    });
  }

  /** Serves a write in one transaction, once for each `clientId`. */
  function write<R extends Route>(route: R, handler: Handler<R, Transaction>) {
    serve(route, (_, call) =>
      transact(context, tx => {
        const { actor } = call.request;
        const { clientId } = (call.body ?? {}) as { clientId?: string };
        const work = () => handler(tx, call);
        return actor
          ? once(
              tx,
              { userId: actor.id, path: pathOf(route, call.params), clientId },
              work,
            )
          : work();
      }),
    );
  }

  return { routes, serve, write };
}
export type Router = ReturnType<typeof createRouter>;

/** A parameter named `id` or `…Id` that is no UUID names nothing. */
function checkedParams(params: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const checked = /^id$|Id$/.test(name) ? id.safeParse(value).data : value;
      if (!checked) {
        throw new Refusal('not_found');
      }
      return [name, checked];
    }),
  );
}
