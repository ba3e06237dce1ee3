import {
  createResolver,
  type Resolve,
} from '../../../src/infrastructure/di/container';
import { serviceFactories } from '../../../src/infrastructure/di/services';
import { ports } from './launch';

let resolve: Resolve;
beforeEach(() => {
  resolve = createResolver({ ...ports, ...serviceFactories });
});

/** Returns an adapter as index.js provides it, or a service built on those adapters. Each test has a new container. */
export const getService: Resolve = key => resolve(key);
