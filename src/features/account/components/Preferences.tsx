import { accountRoutes, languages } from '@meokjul/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Chip,
  ChipGroup,
  Failure,
  RowGroup,
  Section,
  Text,
} from '../../../components';
import { languageSetting } from '../../../i18n/language';
import { useService, useUser } from '../../../infrastructure';

function LanguageChips() {
  const { t } = useTranslation();
  const language = useService(languageSetting);
  const chosen = useStore(language.store);
  return (
    <View className="gap-1 px-4 py-3">
      <Text variant="strong">{t('account.language')}</Text>
      <ChipGroup label={t('account.language')}>
        {(['device', ...languages] as const).map(choice => (
          <Chip
            key={choice}
            label={t(`account.languages.${choice}`)}
            selected={choice === chosen}
            onPress={() => language.choose(choice)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

interface SwitchProps {
  label: string;
  hint: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
const SwitchRow = ({ label, hint, on, onChange }: SwitchProps) => (
  <Pressable
    role="switch"
    aria-checked={on}
    onPress={() => onChange(!on)}
    className="gap-1 px-4 py-3 active:bg-muted"
  >
    <View className="flex-row items-center gap-3">
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
      <View
        className={`w-[52px] rounded-full p-[3px] ${on ? 'items-end bg-primary' : 'items-start bg-outline'}`}
      >
        <View className="h-[26px] w-[26px] rounded-full bg-on-solid" />
      </View>
    </View>
    <Text variant="note" color="subtle">
      {hint}
    </Text>
  </Pressable>
);

export function Preferences() {
  const { t } = useTranslation();
  const api = useService('api');
  const session = useService('session');
  const user = useUser();
  const saving = useMutation({
    // Quick presses reach the server in order.
    scope: { id: 'reminders' },
    mutationFn: (reminders: boolean) =>
      api(accountRoutes.editMe, { body: { reminders } }).then(session.setUser),
  });
  return (
    <Section title={t('myPage.settingsSection')}>
      <RowGroup>
        <LanguageChips />
        <SwitchRow
          label={t('myPage.reminders')}
          hint={t('myPage.remindersHint')}
          on={saving.isPending ? saving.variables : user.reminders}
          onChange={saving.mutate}
        />
      </RowGroup>
      <Failure error={saving.error} />
    </Section>
  );
}
