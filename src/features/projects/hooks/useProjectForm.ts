import { typedArea } from '@meokjul/domain/area';
import {
  endsAfterStart,
  projectFields,
  projectRoutes,
  type Project,
} from '@meokjul/domain/projects';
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

export function useProjectForm(project?: Project) {
  const api = useService('api');
  const changed = useChanged();
  return useSubmitForm({
    schema,
    initial: project
      ? { ...project, areaM2: String(project.areaM2) }
      : { ...blank, status: 'planning' },
    async send(values, clientId) {
      const saved = await (project
        ? api(projectRoutes.edit, {
            params: { id: project.id },
            body: changedFields(project, values),
          })
        : api(projectRoutes.create, { body: { ...values, clientId } }));
      changed({
        type: 'project.changed',
        projectId: saved.id,
        subject: 'project',
      });
      return saved;
    },
  });
}
