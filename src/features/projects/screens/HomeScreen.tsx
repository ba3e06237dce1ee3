import { projectRoutes } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  PagedList,
  RootScreen,
  Row,
  Skeleton,
} from '../../../components';
import { cacheKeys, usePagedQuery, useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { SiteCard } from '../components/SiteCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const { displayName: name } = useUser();
  const screens = useScreens();
  const requestQuote = () => screens.navigate('RequestForm', {});
  const projects = usePagedQuery(
    cacheKeys.projectList({}),
    projectRoutes.list,
    {},
  );
  return (
    <RootScreen
      title={t('projects.homeTitle')}
      subtitle={t('projects.greeting', { name })}
      actions={
        <Button
          compact
          variant="outline"
          icon="MessageSquareText"
          label={t('requests.mine')}
          onPress={() => screens.navigate('MyRequests')}
        />
      }
    >
      <PagedList
        query={projects}
        renderItem={({ item }) => <SiteCard project={item} />}
        skeleton={<Skeleton shape="pictures" />}
        closing={
          <Card>
            <Row
              icon="ReceiptText"
              title={t('requests.create')}
              subtitle={t('requests.createHint')}
              onPress={requestQuote}
            />
          </Card>
        }
        empty={
          <EmptyState
            icon="House"
            title={t('projects.emptyTitle')}
            hint={t('projects.emptyHint')}
          >
            <Button
              icon="ReceiptText"
              label={t('projects.requestQuote')}
              onPress={requestQuote}
            />
            <Button
              variant="outline"
              icon="LayoutGrid"
              label={t('projects.portfolio')}
              onPress={() => screens.navigate('Main', { screen: 'Portfolio' })}
            />
          </EmptyState>
        }
      />
    </RootScreen>
  );
}
