// Plain JavaScript, because a new thread cannot load TypeScript until this has run.
import { register } from 'tsx/esm/api';

register();

export default async ({ module, input }) =>
  (await import(module)).default(input);
