import { inboxKinds, inboxRoutes, type InboxKind } from '@meokjul/domain/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FilterChips,
  PagedList,
  RootScreen,
} from '../../../components';
import { cacheKeys, usePagedQuery } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { RequestCard } from '../../quote-requests';
import { MatterCard } from '../components/MatterCard';
import { useInboxCounts } from '../hooks/useInboxCounts';

export function InboxScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const counts = useInboxCounts();
  const [kind, setKind] = useState<InboxKind>();
  const waiting = usePagedQuery(
    cacheKeys.inbox('list', kind ?? 'all'),
    inboxRoutes.list,
    { query: { kind } },
  );
  return (
    <RootScreen
      title={t('tabs.Inbox')}
      subtitle={t('inbox.subtitle')}
      actions={
        <Button
          compact
          variant="outline"
          icon="History"
          label={t('requests.all')}
          onPress={() => screens.navigate('MyRequests')}
        />
      }
    >
      <FilterChips
        label={t('inbox.filter')}
        choices={inboxKinds}
        chosen={kind}
        nameOf={choice => t(`inbox.kind.${choice}`)}
        counts={counts}
        onChoose={setKind}
      />
      <PagedList
        query={waiting}
        renderItem={({ item }) =>
          item.kind === 'request' ? (
            <RequestCard request={item.request} />
          ) : (
            <MatterCard matter={item} />
          )
        }
        empty={
          <EmptyState
            icon="Inbox"
            title={t('inbox.emptyTitle')}
            hint={t('inbox.emptyHint')}
          />
        }
      />
    </RootScreen>
  );
}
