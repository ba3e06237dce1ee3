// Plain JavaScript, because a new thread cannot load TypeScript until tsx is registered.
import { register } from 'tsx/esm/api';

let isTsxRegistered = false;

export default async function runTask({ module, input, preload }) {
  await Promise.all(preload.map(packageName => import(packageName)));
  if (!isTsxRegistered) {
    register();
    isTsxRegistered = true;
  }
  return (await import(module)).default(input);
}
