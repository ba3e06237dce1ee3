import { seoulDay } from '@meokjul/domain/seoul';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, DocumentCard, Row } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useIsStaff } from '../../../infrastructure';
import { useScreens, type ProjectTabProps } from '../../../routes';
import { useContracts } from '../hooks/useContract';
import { useContractWords } from '../hooks/useContractWords';
import { Pending } from './Pending';

/** A project's contract and drafts, with the versions that were replaced folded away. */
export function ProjectContracts({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useContractWords();
  const isStaff = useIsStaff();
  const { navigate } = useScreens();
  const query = useContracts(projectId);
  const [showsAll, setShowsAll] = useState(false);

  if (!query.data) {
    return <Pending query={query} />;
  }
  const { items } = query.data;
  if (items.length === 0) {
    return (
      <Card>
        <Row
          icon="FileText"
          tone="neutral"
          title={t('contracts.none')}
          subtitle={t(
            isStaff ? 'contracts.noneHintStaff' : 'contracts.noneHint',
          )}
          onPress={
            isStaff ? () => navigate('ContractForm', { projectId }) : undefined
          }
        />
      </Card>
    );
  }
  const shown = items.filter(contract => showsAll || !contract.successorId);
  return (
    <View className="gap-3">
      {shown.map(contract => (
        <DocumentCard
          key={contract.id}
          context={format.person(contract.signerName)}
          note={format.shortDay(
            seoulDay(contract.signedAt ?? contract.createdAt),
          )}
          title={words.name(contract)}
          amount={contract.total}
          status={words.status(contract)}
          onPress={() =>
            navigate('Contract', {
              projectId,
              contractId: contract.id,
              earlier: contract.successorId !== null,
            })
          }
        />
      ))}
      {(shown.length < items.length || query.hasNextPage) && (
        <Button
          compact
          variant="plain"
          icon="History"
          label={t('contracts.showEarlier')}
          busy={query.isFetchingNextPage}
          onPress={showsAll ? query.fetchNextPage : () => setShowsAll(true)}
        />
      )}
    </View>
  );
}
