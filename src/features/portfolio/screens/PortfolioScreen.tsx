import { portfolioRoutes, type SpaceType } from '@meokjul/domain/portfolio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Button,
  EmptyState,
  FloatingButton,
  PagedList,
  RootScreen,
  Skeleton,
} from '../../../components';
import { cacheKeys, useIsStaff, usePagedQuery } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { SpaceFilter } from '../components/SpaceFilter';
import { WorkTile } from '../components/WorkTile';

/** Below this width, at ordinary text size, two cards leave no room for their titles. */
const TWO_COLUMNS_FROM = 300;

function NoWork() {
  const { t } = useTranslation();
  const screens = useScreens();
  return useIsStaff() ? (
    <EmptyState
      icon="Images"
      title={t('portfolio.staffEmptyTitle')}
      hint={t('portfolio.staffEmptyHint')}
    />
  ) : (
    <EmptyState
      icon="Images"
      title={t('portfolio.emptyTitle')}
      hint={t('portfolio.emptyHint')}
    >
      <Button
        label={t('projects.requestQuote')}
        onPress={() => screens.navigate('RequestForm', {})}
      />
    </EmptyState>
  );
}

export function PortfolioScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const isStaff = useIsStaff();
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale < TWO_COLUMNS_FROM ? 1 : 2;
  const [spaceType, setSpaceType] = useState<SpaceType>();
  const work = usePagedQuery(
    cacheKeys.portfolio('list', spaceType ?? 'all'),
    portfolioRoutes.list,
    { query: { spaceType } },
  );
  return (
    <RootScreen
      title={t('tabs.Portfolio')}
      subtitle={t('portfolio.subtitle')}
      actions={
        <SpaceFilter
          chosen={spaceType}
          counts={work.data?.counts}
          onChoose={setSpaceType}
        />
      }
    >
      <PagedList
        // A list cannot change its number of columns, and another filter starts from the top.
        key={`${columns} ${spaceType}`}
        query={work}
        numColumns={columns}
        contentContainerClassName="px-[18px] pb-28 pt-1.5"
        renderItem={({ item }) => (
          <View className={`p-1.5 ${columns === 2 ? 'w-1/2' : 'w-full'}`}>
            <WorkTile item={item} />
          </View>
        )}
        skeleton={<Skeleton shape="pictures" />}
        empty={
          spaceType ? (
            <EmptyState
              icon="SearchX"
              title={t('portfolio.noMatchTitle')}
              hint={t('portfolio.noMatchHint')}
            >
              <Button
                variant="outline"
                label={t('portfolio.showAll')}
                onPress={() => setSpaceType(undefined)}
              />
            </EmptyState>
          ) : (
            <NoWork />
          )
        }
      />
      {isStaff && (
        <FloatingButton
          label={t('portfolio.create')}
          onPress={() => screens.navigate('PortfolioForm', {})}
        />
      )}
    </RootScreen>
  );
}
