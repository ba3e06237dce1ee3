import {
  projectRoutes,
  projectStatuses,
  type Project,
} from '@meokjul/domain/projects';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  FilterChips,
  FloatingButton,
  PagedList,
  RootScreen,
  SearchBox,
} from '../../../components';
import { cacheKeys, usePagedQuery, useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { FirmUnfilled } from '../../firm';
import { SiteRow } from '../components/SiteRow';

export function StaffProjectsScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const { role } = useUser();
  const [words, setWords] = useState('');
  const [status, setStatus] = useState<Project['status']>();
  const query = { q: words || undefined, status };
  const projects = usePagedQuery(
    cacheKeys.projectList(query),
    projectRoutes.list,
    { query },
  );
  return (
    <RootScreen
      title={t('tabs.Projects')}
      subtitle={t('projects.staffSubtitle')}
    >
      {role === 'admin' && <FirmUnfilled className="px-6 py-1" />}
      <View className="px-6 py-1">
        <SearchBox label={t('projects.search')} onSearch={setWords} />
      </View>
      <FilterChips
        label={t('projects.statusLabel')}
        choices={projectStatuses}
        chosen={status}
        nameOf={choice => t(`projects.status.${choice}`)}
        onChoose={setStatus}
      />
      <PagedList
        query={projects}
        renderItem={({ item }) => <SiteRow project={item} />}
        empty={
          words || status ? (
            <EmptyState
              icon="SearchX"
              title={t('projects.noMatchTitle')}
              hint={t('projects.noMatchHint')}
            />
          ) : (
            <EmptyState
              icon="HardHat"
              title={t('projects.staffEmptyTitle')}
              hint={t('projects.staffEmptyHint')}
            />
          )
        }
      />
      <FloatingButton
        label={t('projects.create')}
        onPress={() => screens.navigate('ProjectForm', {})}
      />
    </RootScreen>
  );
}
