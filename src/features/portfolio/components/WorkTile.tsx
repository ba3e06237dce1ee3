import type { PortfolioItem } from '@meokjul/domain/portfolio';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useScreens } from '../../../routes';
import { CoverPhoto } from '../../media';

/** One card of the portfolio's grid. */
export const WorkTile = memo(({ item }: { item: PortfolioItem }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  return (
    <Card
      className="grow"
      onPress={() => screens.navigate('PortfolioItem', { itemId: item.id })}
    >
      <CoverPhoto
        id={item.photoIds[0]}
        size="thumb"
        className="min-h-52 grow gap-0.5 p-3"
      >
        <View className="min-h-24 grow items-start">
          {!item.published && (
            <Badge tone="neutral" label={t('portfolio.hidden')} />
          )}
        </View>
        <Text variant="strong" color="paper" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="caption" color="paper">
          {`${t(`portfolio.space.${item.spaceType}`)} · ${format.m2(item.areaM2)}`}
        </Text>
      </CoverPhoto>
    </Card>
  );
});
