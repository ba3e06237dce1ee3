import {
  kindsOfDrawing,
  revisionsOf,
  type Drawing,
} from '@meokjul/domain/drawings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import {
  Badge,
  EmptyState,
  FloatingButton,
  Loaded,
  Text,
  useOpen,
  usePullToRefresh,
} from '../../../components';
import { useIsStaff } from '../../../infrastructure';
import { useScreens, type ProjectTabProps } from '../../../routes';
import { DrawingCard } from '../components/DrawingCard';
import { RevisionMenu } from '../components/RevisionMenu';
import { useDrawings } from '../hooks/useDrawings';

const sectionsOf = (drawings: Drawing[]) =>
  kindsOfDrawing
    .map(kind => ({ key: kind, kind, data: revisionsOf(drawings, kind) }))
    .filter(({ data }) => data.length > 0);

export function DrawingsTab({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const screens = useScreens();
  const isStaff = useIsStaff();
  const drawings = useDrawings(projectId);
  const pull = usePullToRefresh(drawings.refetch);
  const menu = useOpen();
  const [chosen, setChosen] = useState<Drawing>();

  function openMenu(drawing: Drawing) {
    setChosen(drawing);
    menu.open();
  }

  return (
    <>
      <Loaded query={drawings}>
        {all =>
          all.length === 0 ? (
            <EmptyState
              icon="Layers"
              title={t('drawings.emptyTitle')}
              hint={t(
                isStaff ? 'drawings.staffEmptyHint' : 'drawings.emptyHint',
              )}
            />
          ) : (
            <SectionList
              sections={sectionsOf(all)}
              keyExtractor={({ latest }) => latest.title}
              stickySectionHeadersEnabled
              windowSize={7}
              {...pull}
              renderSectionHeader={({ section }) => (
                <View className="flex-row items-center gap-2 bg-background px-6 py-3">
                  <Text role="heading" variant="heading" className="shrink">
                    {t(`drawings.sections.${section.kind}`)}
                  </Text>
                  <Badge tone="neutral" label={String(section.data.length)} />
                </View>
              )}
              renderItem={({ item }) => (
                <DrawingCard
                  {...item}
                  onMenu={isStaff ? openMenu : undefined}
                />
              )}
              ListFooterComponent={
                <View className={isStaff ? 'h-24' : 'h-4'} />
              }
            />
          )
        }
      </Loaded>
      {isStaff && (
        <FloatingButton
          label={t('drawings.upload')}
          onPress={() => screens.navigate('DrawingForm', { projectId })}
        />
      )}
      {chosen && <RevisionMenu {...menu.props} drawing={chosen} />}
    </>
  );
}
