import { logRoutes, type WorkLog } from '@meokjul/domain/workLogs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Loaded,
  Page,
  PushedScreen,
  Section,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import {
  cacheKeys,
  useIsStaff,
  useListedItem,
  useParcels,
  useRouteQuery,
} from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { PhotoGrid } from '../../media';
import { LogFacts } from '../components/LogFacts';
import { LogMenu } from '../components/LogMenu';
import { Unsent } from '../components/Unsent';
import type { UnsentPhotos } from '../delivery';

export function LogScreen({ route }: ScreenProps<'Log'>) {
  const { projectId, logId: id } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const isStaff = useIsStaff();
  const query = useRouteQuery(
    cacheKeys.log(projectId, id),
    logRoutes.read,
    { params: { id } },
    useListedItem<WorkLog>(cacheKeys.logs(projectId), id),
  );
  const unsent = useParcels<UnsentPhotos>('log-photos', projectId).filter(
    ({ body }) => body.logId === id,
  );
  return (
    <PushedScreen
      title={t('logs.title')}
      actions={isStaff && query.data && <LogMenu log={query.data} />}
    >
      <Loaded query={query}>
        {log => (
          <Page>
            <View className="gap-2">
              <Text role="heading" variant="title">
                {format.fullDay(log.date)}
              </Text>
              <LogFacts log={log} />
            </View>
            <Card className="gap-3 p-5">
              <Text selectable>{log.summary}</Text>
              <Text variant="note" color="subtle">
                {[
                  format.person(log.authorName),
                  log.authorTitle,
                  format.moment(log.createdAt),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </Card>
            {unsent.length > 0 && <Unsent parcels={unsent} />}
            {log.photoIds.length > 0 && (
              <Section title={t('logs.photos')} count={log.photoIds.length}>
                <PhotoGrid photoIds={log.photoIds} columns={2} />
              </Section>
            )}
          </Page>
        )}
      </Loaded>
    </PushedScreen>
  );
}
