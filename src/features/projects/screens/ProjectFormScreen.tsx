import { accountRoutes } from '@meokjul/domain/accounts';
import { projectStatuses } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import {
  AreaField,
  ChoiceField,
  DateField,
  Failure,
  FormScreen,
  LoadedScreen,
  Notice,
  TextField,
} from '../../../components';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';
import { useScreens, type ScreenProps } from '../../../routes';
import { useRequest } from '../../quote-requests';
import { useProjectForm, type ProjectOrigin } from '../hooks/useProjectForm';

function ProjectEditor({ project, request }: ProjectOrigin) {
  const { t } = useTranslation();
  const screens = useScreens();
  const form = useProjectForm({ project, request });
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
          : ({ id }) => screens.replace('Project', { projectId: id })
      }
    >
      {request && (
        <Notice
          tone="info"
          icon="UserPlus"
          message={t('requests.projectNotice', {
            name: request.requester.displayName,
          })}
        />
      )}
      <TextField
        name="name"
        label={t('projects.name')}
        placeholder={t('projects.nameExample')}
      />
      <TextField
        name="siteLabel"
        label={t('projects.site')}
        placeholder={t('projects.siteExample')}
      />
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

function FromRequest({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('projects.create')} query={useRequest(id)}>
      {request => <ProjectEditor request={request} />}
    </LoadedScreen>
  );
}

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const { project, requestId } = route.params;
  return requestId ? (
    <FromRequest id={requestId} />
  ) : (
    <ProjectEditor project={project} />
  );
}
