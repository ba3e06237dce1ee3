import { projectRoutes } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  RootScreen,
  Skeleton,
} from '../../../components';
import { cacheKeys, usePagedQuery, useUser } from '../../../infrastructure';
import { SiteCard } from '../components/SiteCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const { displayName: name } = useUser();
  const projects = usePagedQuery(
    cacheKeys.projectList({}),
    projectRoutes.list,
    {},
  );
  return (
    <RootScreen
      title={t('projects.homeTitle')}
      subtitle={t('projects.greeting', { name })}
    >
      <PagedList
        query={projects}
        renderItem={({ item }) => <SiteCard project={item} />}
        skeleton={<Skeleton shape="pictures" />}
        empty={
          <EmptyState
            icon="House"
            title={t('projects.emptyTitle')}
            hint={t('projects.emptyHint')}
          />
        }
      />
    </RootScreen>
  );
}
