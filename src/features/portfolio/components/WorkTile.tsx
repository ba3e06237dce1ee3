import type { PortfolioItem } from '@meokjul/domain/portfolio';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useScreens } from '../../../routes';
import { CoverCaption, CoverPhoto } from '../../media';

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
      <CoverPhoto id={item.photoIds[0]} size="thumb" className="min-h-52 grow">
        <View className="min-h-20 grow items-start p-3">
          {!item.published && (
            <Badge tone="neutral" label={t('portfolio.hidden')} />
          )}
        </View>
        <CoverCaption className="gap-0.5 px-3 pb-3">
          <Text variant="strong" color="paper" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" color="paper">
            {`${t(`portfolio.space.${item.spaceType}`)} · ${format.m2(item.areaM2)}`}
          </Text>
        </CoverCaption>
      </CoverPhoto>
    </Card>
  );
});
