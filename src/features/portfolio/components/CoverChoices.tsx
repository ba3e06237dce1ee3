import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CheckMark } from '../../../components';
import { MediaImage } from '../../media';

interface Props {
  /** The first is the cover now. */
  photoIds: string[];
  onChoose(id: string): void;
}

export function CoverChoices({ photoIds, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('portfolio.chooseCover')}
      className="-m-1 flex-row flex-wrap"
    >
      {photoIds.map((id, index) => (
        <Pressable
          key={id}
          role="radio"
          aria-checked={index === 0}
          aria-label={t('media.photo', {
            place: index + 1,
            total: photoIds.length,
          })}
          onPress={() => onChoose(id)}
          className="w-1/2 p-1 active:opacity-70"
        >
          <View className="h-28 overflow-hidden rounded-xl bg-muted p-2">
            <MediaImage id={id} />
            {index === 0 && <CheckMark checked />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}
