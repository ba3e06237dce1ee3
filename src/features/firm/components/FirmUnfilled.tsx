import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '../../../components';
import { useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { useFirm } from '../hooks/useFirm';

/** Until the firm's profile is filled in, says that documents need it, and leads an admin there. */
export function FirmUnfilled({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const isAdmin = useUser().role === 'admin';
  return useFirm().data?.name === '' ? (
    <View className={className}>
      <Notice
        tone="warning"
        message={t(isAdmin ? 'firm.neededHint' : 'errors.firm_unfilled')}
      >
        {isAdmin && (
          <Button
            compact
            variant="outline"
            label={t('firm.fillIn')}
            onPress={() => navigate('FirmForm')}
          />
        )}
      </Notice>
    </View>
  ) : null;
}
