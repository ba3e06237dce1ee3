import { inboxKinds, inboxRoutes, type InboxKind } from '@meokjul/domain/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipStrip,
  EmptyState,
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
      <ChipStrip label={t('inbox.filter')}>
        {[undefined, ...inboxKinds].map(choice => (
          <Chip
            key={String(choice)}
            label={t(choice ? `inbox.kind.${choice}` : 'common.all')}
            count={choice && counts?.[choice]}
            selected={choice === kind}
            onPress={() => setKind(choice)}
          />
        ))}
      </ChipStrip>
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
