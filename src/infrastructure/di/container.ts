import 'reflect-metadata';
import { createContext, useContext } from 'react';
import { container, instanceCachingFactory } from 'tsyringe';
import type { Ports } from './ports';
import type { Services } from './services';

type Registry = Ports & Services;

type Factory<Service> = (get: Resolve) => Service;

export type Factories<Some> = { [Name in keyof Some]: Factory<Some[Name]> };

/** Gives a port or a shared service by its name, and a slice's own service by its factory. Each is built once. */
export interface Resolve {
  <Name extends keyof Registry>(name: Name): Registry[Name];
  <Service>(factory: Factory<Service>): Service;
}

export function createResolver(factories: Factories<Registry>) {
  const scope = container.createChildContainer();
  const resolve = ((key: keyof Registry | Factory<unknown>) => {
    const token = key as string;
    if (!scope.isRegistered(token)) {
      const factory = typeof key === 'string' ? factories[key] : key;
      scope.register(token, {
        useFactory: instanceCachingFactory(() => factory(resolve)),
      });
    }
    return scope.resolve(token);
  }) as Resolve;
  return resolve;
}

export const ServiceContext = createContext<Resolve>(() => {
  throw new Error('Services are only available inside App');
});

export const useService = ((key: keyof Registry) =>
  useContext(ServiceContext)(key)) as Resolve;
