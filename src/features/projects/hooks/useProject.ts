import { projectRoutes, type Project } from '@meokjul/domain/projects';
import {
  cacheKeys,
  useListedItem,
  useRouteQuery,
} from '../../../infrastructure';

export const useProject = (id: string) =>
  useRouteQuery(
    cacheKeys.project(id),
    projectRoutes.read,
    { params: { id } },
    useListedItem<Project>(cacheKeys.projectLists, id),
  );
