import type { ReviewedCheck } from '@meokjul/domain/idChecks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Meta, Text } from '../../../../components';
import { useFormat } from '../../../../i18n/format';
import { toneOf } from '../../../../theme';
import { IdImage } from './IdImage';

interface Props {
  check: ReviewedCheck;
  /** Shows the image unasked. Every other image waits for a press, since each view is recorded. */
  isUnderReview: boolean;
}

export function CheckCard({ check, isUnderReview }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [asked, setAsked] = useState(false);
  const { method, result, image, flags, reasons, reviewerName, note } = check;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="strong">{t(`idCheck.review.method.${method}`)}</Text>
          <Text variant="caption" color="subtle">
            {format.moment(check.createdAt)}
            {reviewerName ? ` · ${format.person(reviewerName)}` : ''}
          </Text>
        </View>
        <Badge
          label={t(`idCheck.review.result.${result}`)}
          tone={toneOf[result]}
        />
      </View>
      {image &&
        (asked || isUnderReview ? (
          <IdImage image={image} flags={flags} reasons={reasons} />
        ) : (
          <Button
            compact
            variant="tinted"
            icon="Eye"
            label={t('idCheck.review.show')}
            onPress={() => setAsked(true)}
          />
        ))}
      {reasons.map((reason, place) => (
        <Text
          key={reason}
        >{`${place + 1}. ${t(`idReasons.${reason}.finding`)}`}</Text>
      ))}
      {note ? <Text selectable>{note}</Text> : null}
      {!image && method === 'automatic' && result !== 'pending' && (
        <Meta icon="ImageOff" text={t('idCheck.review.erased')} />
      )}
    </Card>
  );
}
