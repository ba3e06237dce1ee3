import type { QuoteRequest } from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  HeadlineAmount,
  Notice,
  Section,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useIsStaff } from '../../../infrastructure';

/** What the firm answered or, for a requester who has no answer to read, where things stand. */
export function FirmReply({ request }: { request: QuoteRequest }) {
  const { status, staffReply, quotedAmount, answeredAt, projectId } = request;
  const { t } = useTranslation();
  const format = useFormat();
  const isStaff = useIsStaff();
  if (staffReply === null && quotedAmount === null) {
    return isStaff || projectId ? null : (
      <Notice tone="info" message={t(`requests.outlook.${status}`)} />
    );
  }
  return (
    <Section title={t('requests.reply')}>
      <Card className="gap-3 p-4">
        {quotedAmount !== null && (
          <View>
            <Text variant="note" color="subtle">
              {t('requests.quotedAmount')}
            </Text>
            <HeadlineAmount amount={quotedAmount} />
          </View>
        )}
        {staffReply ? <Text selectable>{staffReply}</Text> : null}
        {answeredAt ? (
          <Text variant="caption" color="subtle">
            {format.moment(answeredAt)}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}
