import { typedArea } from '@meokjul/domain/area';
import {
  endsAfterStart,
  projectFields,
  projectRoutes,
  type Project,
} from '@meokjul/domain/projects';
import {
  requestRoutes,
  type QuoteRequest,
} from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import { changedFields, useSubmitForm } from '../../../components';
import { useChanged, useService } from '../../../infrastructure';

const schema = projectFields
  .omit({ customerIds: true })
  .extend({ areaM2: typedArea })
  .check(endsAfterStart);

const blank = {
  name: '',
  siteLabel: '',
  areaM2: '',
  startDate: '',
  endDate: '',
  staffIds: [],
  managerId: null,
};

/** What the form starts from: a project to edit, a quote request to open one from, or neither. */
export interface ProjectOrigin {
  project?: Project;
  request?: QuoteRequest;
}

export function useProjectForm({ project, request }: ProjectOrigin) {
  const { t } = useTranslation();
  const api = useService('api');
  const changed = useChanged();
  const requested = request && {
    name: `${request.region} ${t(`portfolio.space.${request.spaceType}`)}`,
    siteLabel: request.region,
    areaM2: String(request.areaM2),
  };
  return useSubmitForm({
    schema,
    initial: project
      ? { ...project, areaM2: String(project.areaM2) }
      : { ...blank, ...requested, status: 'planning' },
    async send(values, clientId) {
      const body = { ...values, clientId };
      const saved = await (project
        ? api(projectRoutes.edit, {
            params: { id: project.id },
            body: changedFields(project, values),
          })
        : request
          ? api(requestRoutes.openProject, { params: { id: request.id }, body })
          : api(projectRoutes.create, { body }));
      if (request) {
        changed({ type: 'requests.changed' });
      }
      changed({
        type: 'project.changed',
        projectId: saved.id,
        subject: 'project',
      });
      return saved;
    },
  });
}
