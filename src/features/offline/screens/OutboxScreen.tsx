import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, PushedScreen, Text } from '../../../components';
import { useOutbox, type Parcel } from '../../../infrastructure';
import { useProject } from '../../projects';
import { ParcelCard } from '../components/ParcelCard';

const ListedParcel = ({ parcel }: { parcel: Parcel }) => (
  <ParcelCard
    parcel={parcel}
    projectName={useProject(parcel.projectId).data?.name}
  />
);

export function OutboxScreen() {
  const { t } = useTranslation();
  const parcels = useStore(useOutbox().store);
  return (
    <PushedScreen title={t('offline.title')}>
      {parcels.length === 0 ? (
        <EmptyState
          icon="CircleCheck"
          title={t('offline.emptyTitle')}
          hint={t('offline.emptyHint')}
        />
      ) : (
        <FlatList
          data={parcels}
          className="flex-1"
          contentContainerClassName="gap-3 px-6 pb-8 pt-4"
          ListHeaderComponent={
            <Text variant="note" color="subtle">
              {t('offline.explanation')}
            </Text>
          }
          renderItem={({ item }) => <ListedParcel parcel={item} />}
        />
      )}
    </PushedScreen>
  );
}
