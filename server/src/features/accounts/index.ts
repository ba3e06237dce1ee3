import type { Feature } from '../../infrastructure/feature';
import { myAccount } from './myAccountRoutes';
import { pruneSignIns } from './prune';
import { routes } from './routes';

export { identify } from './accessTokens';
export { accountCommands, disableAccount } from './commands';
export { addressesOf, eraseIdentity } from './eraseIdentity';
export { withProof } from './proof';
export {
  holderOf,
  isActiveAdmin,
  isActiveCustomer,
  isActiveStaff,
  isLastAdmin,
  readUser,
} from './users';

export const accounts: Feature = {
  routes(router) {
    routes(router);
    myAccount(router);
  },
  jobs: [pruneSignIns],
};
