import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components';
import type { ScreenProps } from '../../../routes';

export function RequestSentScreen({ navigation }: ScreenProps<'RequestSent'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="CircleCheck"
        title={t('requests.sentTitle')}
        hint={t('requests.sentHint')}
      >
        <Button
          label={t('requests.showMine')}
          onPress={() => navigation.popTo('MyRequests')}
        />
        <Button
          variant="outline"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    </Screen>
  );
}
