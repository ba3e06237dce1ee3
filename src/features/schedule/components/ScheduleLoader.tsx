import type { ReactNode } from 'react';
import { LoadedScreen } from '../../../components';
import { useSchedule, type Schedule } from '../hooks/useSchedule';

interface Props {
  projectId: string;
  /** The header's title until the schedule has loaded. */
  title: string;
  children(schedule: Schedule): ReactNode;
}

/** Loads a project's schedule for a screen that edits it. */
export const ScheduleLoader = ({ projectId, ...screen }: Props) => (
  <LoadedScreen query={useSchedule(projectId)} {...screen} />
);
