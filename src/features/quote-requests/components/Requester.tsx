import { showAddress } from '@meokjul/domain/addresses';
import type { QuoteRequest } from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ContactButton, Section, Text } from '../../../components';

/** Who asked, and how staff can reach them. */
export function Requester({
  requester: { displayName: name, phone, email },
}: Pick<QuoteRequest, 'requester'>) {
  const { t } = useTranslation();
  return (
    <Section title={t('requests.requester')}>
      <Card className="flex-row flex-wrap items-center gap-2 p-4">
        <View className="max-w-full grow">
          <Text variant="strong">{name}</Text>
          <Text selectable variant="note" color="subtle">
            {[phone, email]
              .flatMap(address => (address ? showAddress(address) : []))
              .join('\n')}
          </Text>
        </View>
        <View className="flex-row gap-2">
          {email ? (
            <ContactButton
              address={email}
              label={t('requests.mailTo', { name })}
            />
          ) : null}
          {phone ? (
            <ContactButton
              address={phone}
              label={t('projects.call', { name })}
            />
          ) : null}
        </View>
      </Card>
    </Section>
  );
}
