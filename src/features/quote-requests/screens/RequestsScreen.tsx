import {
  requestRoutes,
  requestStatuses,
  type RequestStatus,
} from '@meokjul/domain/quoteRequests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionBar,
  Button,
  EmptyState,
  FilterChips,
  PagedList,
  PushedScreen,
} from '../../../components';
import { cacheKeys, useIsStaff, usePagedQuery } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { RequestCard } from '../components/RequestCard';

/** A customer's own requests. Staff get everybody's, by status. */
export function RequestsScreen({ navigation }: ScreenProps<'MyRequests'>) {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const [status, setStatus] = useState<RequestStatus>();
  const requests = usePagedQuery(
    cacheKeys.requests('list', status ?? 'all'),
    requestRoutes.list,
    { query: { status } },
  );
  return (
    <PushedScreen title={t(isStaff ? 'requests.all' : 'requests.mine')}>
      {isStaff && (
        <View className="pt-2">
          <FilterChips
            label={t('requests.statusLabel')}
            choices={requestStatuses}
            chosen={status}
            nameOf={choice => t(`requests.status.${choice}`)}
            onChoose={setStatus}
          />
        </View>
      )}
      <PagedList
        query={requests}
        renderItem={({ item }) => <RequestCard request={item} />}
        empty={
          <EmptyState
            icon="MessageSquareText"
            title={t(
              isStaff ? 'requests.staffEmptyTitle' : 'requests.emptyTitle',
            )}
            hint={t(isStaff ? 'requests.staffEmptyHint' : 'requests.emptyHint')}
          />
        }
      />
      {!isStaff && (
        <ActionBar>
          <Button
            icon="Plus"
            label={t('requests.create')}
            onPress={() => navigation.navigate('RequestForm', {})}
          />
        </ActionBar>
      )}
    </PushedScreen>
  );
}
