import { firmRoutes } from '@meokjul/domain/firm';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';

export const useFirm = () => useRouteQuery(cacheKeys.firm, firmRoutes.read, {});
