import { contractRoutes } from '@meokjul/domain/contracts';
import { withoutPartialConsents } from '@meokjul/domain/contractStatus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';
import type { OfContract } from '../hooks/useContract';
import { useContractWords } from '../hooks/useContractWords';
import { Pending } from './Pending';

export function Trail({ contract: { id, projectId } }: OfContract) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useContractWords();
  const query = useRouteQuery(
    cacheKeys.contracts(projectId, id, 'trail'),
    contractRoutes.trail,
    { params: { id } },
  );
  if (!query.data) {
    return <Pending query={query} />;
  }
  return withoutPartialConsents(query.data.events).map(event => (
    <View key={event.id} accessible className="flex-row gap-3">
      <View className="mt-2 h-2 w-2 rounded-full bg-primary" />
      <View className="flex-1">
        <Text variant="strong">{t(`contracts.trail.${event.action}`)}</Text>
        <Text variant="note" color="subtle">
          {words.moment(event.at)}
          {event.actorName ? ` · ${format.person(event.actorName)}` : ''}
        </Text>
      </View>
    </View>
  ));
}
