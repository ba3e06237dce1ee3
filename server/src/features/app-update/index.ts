import { versionRoutes } from '@meokjul/domain/appVersion';
import type { Feature } from '../../infrastructure/feature';
import { readPolicy, savePolicy } from './policy';

export { versionPolicyCommand } from './command';

export const appUpdate: Feature = {
  routes(router) {
    router.serve(versionRoutes.read, ({ db }) => readPolicy(db));
    router.write(versionRoutes.save, ({ db }, { body }) =>
      savePolicy(db, body),
    );
  },
};
