import type { PortfolioItem } from '@meokjul/domain/portfolio';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  ActionBar,
  Button,
  FactTiles,
  Loaded,
  Meta,
  Notice,
  Page,
  PushedScreen,
  Section,
  Skeleton,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useIsStaff } from '../../../infrastructure';
import { useScreens, type ScreenProps } from '../../../routes';
import { MediaImage, PhotoGrid } from '../../media';
import { ItemMenu } from '../components/ItemMenu';
import { usePortfolioItem } from '../hooks/usePortfolioItem';
import { spaceIcons } from '../spaceIcons';

function Showcase({ item }: { item: PortfolioItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const { photoIds, spaceType } = item;
  const [coverId] = photoIds;
  return (
    <Page>
      {!item.published && (
        <Notice
          tone="neutral"
          icon="EyeOff"
          message={t('portfolio.hiddenNotice')}
        />
      )}
      {coverId ? (
        <Pressable
          role="button"
          aria-label={t('portfolio.openPhotos')}
          onPress={() =>
            screens.navigate('PhotoViewer', { photoIds, index: 0 })
          }
          className="h-64 overflow-hidden rounded-2xl bg-muted active:opacity-80"
        >
          <MediaImage id={coverId} size="preview" />
        </Pressable>
      ) : null}
      <View className="gap-1">
        <Meta
          icon={spaceIcons[spaceType]}
          text={t(`portfolio.space.${spaceType}`)}
        />
        <Text role="heading" variant="title">
          {item.title}
        </Text>
      </View>
      <FactTiles
        facts={[
          {
            icon: 'Ruler',
            label: t('projects.area'),
            value: format.area(item.areaM2),
          },
          {
            icon: 'CalendarRange',
            label: t('portfolio.duration'),
            value: t('portfolio.days', { count: item.durationDays }),
          },
        ]}
      />
      {item.description ? <Text selectable>{item.description}</Text> : null}
      {photoIds.length > 1 && (
        <Section title={t('portfolio.photos')} count={photoIds.length}>
          <PhotoGrid photoIds={photoIds} columns={2} />
        </Section>
      )}
    </Page>
  );
}

export function PortfolioItemScreen({
  route,
  navigation,
}: ScreenProps<'PortfolioItem'>) {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const query = usePortfolioItem(route.params.itemId);
  return (
    <PushedScreen
      title={t('portfolio.itemTitle')}
      actions={isStaff && query.data && <ItemMenu item={query.data} />}
    >
      <Loaded query={query} skeleton={<Skeleton shape="pictures" />}>
        {item => (
          <>
            <Showcase item={item} />
            {!isStaff && (
              <ActionBar>
                <Button
                  label={t('portfolio.requestQuote')}
                  onPress={() =>
                    navigation.navigate('RequestForm', { portfolioItem: item })
                  }
                />
              </ActionBar>
            )}
          </>
        )}
      </Loaded>
    </PushedScreen>
  );
}
