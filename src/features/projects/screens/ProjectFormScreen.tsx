import { accountRoutes } from '@meokjul/domain/accounts';
import { projectStatuses } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import {
  AreaField,
  ChoiceField,
  DateField,
  Failure,
  FormScreen,
  TextField,
} from '../../../components';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { useProjectForm } from '../hooks/useProjectForm';

export function ProjectFormScreen({
  route,
  navigation,
}: ScreenProps<'ProjectForm'>) {
  const { project } = route.params;
  const { t } = useTranslation();
  const form = useProjectForm(project);
  const staff = useRouteQuery(
    cacheKeys.staff,
    accountRoutes.staff,
    {},
    { staleTime: 0 },
  );
  const people = (staff.data?.items ?? []).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
  return (
    <FormScreen
      form={form}
      title={t(project ? 'projects.edit' : 'projects.create')}
      submitLabel={t(project ? 'common.save' : 'projects.createSubmit')}
      doneMessage={t('common.saved')}
      onDone={
        project
          ? undefined
          : ({ id }) => navigation.replace('Project', { projectId: id })
      }
    >
      <TextField
        name="name"
        label={t('projects.name')}
        placeholder={t('projects.nameExample')}
      />
      <TextField name="siteLabel" label={t('projects.site')} />
      <AreaField name="areaM2" />
      <DateField name="startDate" label={t('projects.startDate')} />
      <DateField name="endDate" label={t('projects.endDate')} />
      <ChoiceField
        name="status"
        label={t('projects.statusLabel')}
        choices={projectStatuses.map(value => ({
          value,
          label: t(`projects.status.${value}`),
        }))}
      />
      <Failure error={staff.error} />
      <ChoiceField
        name="managerId"
        label={t('projects.manager')}
        choices={[{ value: null, label: t('projects.noManager') }, ...people]}
      />
      <ChoiceField
        multiple
        name="staffIds"
        label={t('projects.staff')}
        hint={t('projects.staffHint')}
        choices={people}
      />
    </FormScreen>
  );
}
