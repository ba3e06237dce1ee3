import type { FieldValues } from 'react-hook-form';
import { useSubmitForm, type SubmitFormOptions } from '../../../components';
import { useScheduleChanged } from './useSchedule';

/** A form that changes the schedule, and reloads it afterwards. It also does after a failure, which a colleague's edit may have caused. */
export function useScheduleForm<Typed extends FieldValues, Values, Result>(
  projectId: string,
  { send, ...options }: SubmitFormOptions<Typed, Values, Result>,
) {
  const reloadSchedule = useScheduleChanged(projectId);
  return useSubmitForm({
    ...options,
    send: (values, clientId) => send(values, clientId).finally(reloadSchedule),
  });
}
