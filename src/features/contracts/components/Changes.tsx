import type { Contract } from '@meokjul/domain/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Row, RowGroup, Section, Text } from '../../../components';
import { useScreens } from '../../../routes';
import { useChanges, type WordedChange } from '../hooks/useChanges';
import { useContract, type OfContract } from '../hooks/useContract';
import { Pending } from './Pending';
import { RewriteCard } from './RewriteCard';

const side = 'flex-row flex-wrap items-start gap-x-2';

function ChangeRow({ label, before, after }: WordedChange) {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-1.5 px-4 py-3">
      <Text variant="strong">{label}</Text>
      {before ? (
        <View className={side}>
          <Badge
            label={t(`contracts.changes.${after ? 'before' : 'removed'}`)}
            tone={after ? 'neutral' : 'danger'}
          />
          <Text color="subtle" className="max-w-full line-through">
            {before}
          </Text>
        </View>
      ) : null}
      {after ? (
        <View className={side}>
          <Badge
            label={t(`contracts.changes.${before ? 'after' : 'added'}`)}
            tone={before ? 'info' : 'success'}
          />
          <Text className="max-w-full">{after}</Text>
        </View>
      ) : null}
    </View>
  );
}

function ChangeList({
  previous,
  contract,
}: OfContract & { previous: Contract }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const changes = useChanges(previous, contract);
  const { id, projectId, version, rewriteRequest } = previous;
  return (
    <Section title={t('contracts.changes.title', { version })}>
      {rewriteRequest?.status === 'accepted' && (
        <RewriteCard request={rewriteRequest} />
      )}
      <RowGroup>
        {changes.length === 0 && (
          <Text color="subtle" className="p-4">
            {t('contracts.changes.none')}
          </Text>
        )}
        {changes.map((change, place) => (
          <ChangeRow key={place} {...change} />
        ))}
        <Row
          title={t('contracts.changes.openPrevious')}
          onPress={() =>
            screens.push('Contract', {
              projectId,
              contractId: id,
              earlier: true,
            })
          }
        />
      </RowGroup>
    </Section>
  );
}

/** What a new version changed, under the request that led to it. */
export function Changes({
  contract,
  previousId,
}: OfContract & { previousId: string }) {
  const query = useContract(contract.projectId, previousId);
  return query.data ? (
    <ChangeList previous={query.data} contract={contract} />
  ) : (
    <Pending query={query} />
  );
}
