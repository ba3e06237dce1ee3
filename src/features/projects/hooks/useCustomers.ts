import { invitationRoutes } from '@meokjul/domain/invitations';
import { useTranslation } from 'react-i18next';
import { showToast, useSubmitForm } from '../../../components';
import {
  cacheKeys,
  useChanged,
  useRouteQuery,
  useService,
} from '../../../infrastructure';

/** A project's customers and its open invitations. */
export const useProjectPeople = (id: string) =>
  useRouteQuery(cacheKeys.customers(id), invitationRoutes.customers, {
    params: { id },
  });

export function useCustomers(projectId: string) {
  const { t } = useTranslation();
  const api = useService('api');
  const changed = useChanged();
  const reload = () =>
    changed({ type: 'project.changed', projectId, subject: 'project' });
  const params = { id: projectId };

  const inviteForm = useSubmitForm({
    schema: invitationRoutes.invite.body,
    initial: { address: '' },
    async send({ address }, clientId): Promise<void> {
      await api(invitationRoutes.invite, {
        params,
        body: { address, clientId },
      });
      reload();
      inviteForm.fields.reset();
      showToast(t('projects.customers.invited'));
    },
  });

  return {
    people: useProjectPeople(projectId),
    inviteForm,
    remove: (userId: string) =>
      api(invitationRoutes.removeCustomer, {
        params: { ...params, userId },
      }).finally(reload),
    confirm: (id: string, userId: string) =>
      api(invitationRoutes.confirm, {
        params: { id },
        body: { userId },
      }).finally(reload),
    cancel: (id: string) =>
      api(invitationRoutes.cancel, { params: { id } }).finally(reload),
  };
}
