import { portfolioRoutes, type PortfolioItem } from '@meokjul/domain/portfolio';
import {
  cacheKeys,
  useListedItem,
  useRouteQuery,
} from '../../../infrastructure';

export const usePortfolioItem = (id: string) =>
  useRouteQuery(
    cacheKeys.portfolio(id),
    portfolioRoutes.read,
    { params: { id } },
    useListedItem<PortfolioItem>(cacheKeys.portfolio('list'), id),
  );
