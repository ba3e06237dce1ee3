import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, IconButton, Text } from '../../../components';
import { useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';

export function NameCard() {
  const { t } = useTranslation();
  const screens = useScreens();
  const { displayName, role, title } = useUser();
  const [initial] = Array.from(displayName);
  return (
    <Card className="items-center gap-2 p-5">
      <View
        aria-hidden
        className="h-16 w-16 items-center justify-center rounded-full bg-accent"
      >
        <Text variant="title" color="on-accent">
          {initial?.toUpperCase()}
        </Text>
      </View>
      <Text variant="sheetTitle" className="max-w-full text-center">
        {displayName}
      </Text>
      <View className="max-w-full flex-row flex-wrap justify-center gap-2">
        <Badge tone="neutral" label={t(`account.roles.${role}`)} />
        {title ? <Badge tone="info" label={title} /> : null}
      </View>
      <IconButton
        icon="Pencil"
        color="primary"
        label={t('myPage.profile')}
        className="absolute right-1 top-1"
        onPress={() => screens.navigate('Profile')}
      />
    </Card>
  );
}
