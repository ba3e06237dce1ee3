import { useQuery } from '@tanstack/react-query';
import { cacheKeys, useService, type Resolve } from '../../../infrastructure';

/** Asked once for each launch, and only behind sign-in, where the user can see what it is for. */
const answered = (get: Resolve) =>
  get('alerts')
    .requestPermission()
    .catch(() => {});

/** Whether the system shows this app's alerts. Like every query, it is read again on return from the settings. */
export function useAlertPermission() {
  const alerts = useService('alerts');
  const answer = useService(answered);
  return useQuery({
    queryKey: cacheKeys.alertsAllowed,
    queryFn: () => answer.then(alerts.isAllowed),
  });
}
