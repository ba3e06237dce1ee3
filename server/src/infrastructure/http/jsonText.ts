import type { FastifyReply } from 'fastify';

/** A value that is already written as JSON. */
export type JsonText<Value> = string & { readonly of?: Value };

/** For a handler to return: the text is sent as it is, and the client reads a `Value`. */
export function asReply<Value>(response: FastifyReply, json: JsonText<Value>) {
  response.type('application/json; charset=utf-8');
  return json as Value;
}
