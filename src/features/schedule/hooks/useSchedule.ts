import type { Project } from '@meokjul/domain/projects';
import { MAX_STAGES, stageRoutes, type Stage } from '@meokjul/domain/stages';
import type { Loadable } from '../../../components';
import { cacheKeys, useChanged, useRouteQuery } from '../../../infrastructure';
import { useProject } from '../../projects';

export interface Schedule {
  project: Project;
  stages: Stage[];
}

export function useSchedule(projectId: string): Loadable<Schedule> {
  const project = useProject(projectId);
  const stages = useRouteQuery(cacheKeys.stages(projectId), stageRoutes.list, {
    params: { id: projectId },
    query: { limit: MAX_STAGES },
  });
  return {
    data: project.data &&
      stages.data && { project: project.data, stages: stages.data.items },
    dataUpdatedAt: stages.dataUpdatedAt,
    error: stages.error ?? project.error,
    isFetching: stages.isFetching || project.isFetching,
    refetch: () => Promise.all([stages.refetch(), project.refetch()]),
  };
}

export function useScheduleChanged(projectId: string) {
  const changed = useChanged();
  return () =>
    changed({ type: 'project.changed', projectId, subject: 'stages' });
}
