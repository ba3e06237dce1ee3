import {
  ID_KEPT_DAYS,
  ID_UNUSED_DAYS,
  type IdCheck,
} from '@meokjul/domain/idChecks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  ActionBar,
  Button,
  Failure,
  Notice,
  Text,
} from '../../../../components';
import { useOfflineReason } from '../../../../infrastructure';
import { PhotoButtons } from '../../../media';
import type { IdCapture } from '../../hooks/useIdCapture';
import { useStepBack } from '../../hooks/useStepBack';
import { CardGuide } from './CardGuide';
import { Step } from './Step';

/** What to do after the last check. It never says what was suspected. */
function Advice({ check, children }: { check: IdCheck; children: ReactNode }) {
  const { t } = useTranslation();
  if (check.result === 'pass') {
    return (
      <Notice
        tone="info"
        message={t('idCheck.passEnded', { days: ID_UNUSED_DAYS })}
      />
    );
  }
  const sentences = new Set([
    check.note,
    ...check.reasons.map(reason => t(`idReasons.${reason}.advice`)),
    t(check.result === 'error' ? 'idCheck.notCounted' : 'idCheck.tryAgain'),
  ]);
  return (
    <Notice tone="warning" message={[...sentences].filter(Boolean).join('\n')}>
      {children}
    </Notice>
  );
}

interface Props {
  signerName: string;
  capture: IdCapture;
  latest: IdCheck | null;
  attemptsLeft: number;
  /** The way to reach staff, offered once a check has not passed. */
  contact: ReactNode;
}

export function CaptureStep({
  signerName,
  capture,
  latest,
  attemptsLeft,
  contact,
}: Props) {
  const { t } = useTranslation();
  const offline = useOfflineReason();
  const { photo } = capture;
  useStepBack(Boolean(photo), capture.choose);
  return (
    <>
      <Step name="capture">
        {photo ? (
          <>
            <Text color="subtle">{t('idCheck.pickedHint')}</Text>
            <View className="h-64 overflow-hidden rounded-2xl bg-scrim">
              <Image
                accessible
                aria-label={t('idCheck.picked')}
                source={{ uri: photo.uri }}
                resizeMode="contain"
                style={StyleSheet.absoluteFill}
              />
            </View>
            <Button
              variant="outline"
              icon="RotateCw"
              label={t('idCheck.retake')}
              onPress={capture.choose}
            />
          </>
        ) : (
          <>
            {latest ? (
              <Advice check={latest}>{contact}</Advice>
            ) : (
              <Text color="subtle">
                {t('idCheck.intro', { name: signerName })}
              </Text>
            )}
            <CardGuide />
          </>
        )}
        <Text variant="caption" color="subtle">
          {t('idCheck.privacy', { kept: ID_KEPT_DAYS, unused: ID_UNUSED_DAYS })}
        </Text>
      </Step>
      <ActionBar
        note={offline ?? t('idCheck.attemptsLeft', { count: attemptsLeft })}
      >
        <Failure error={capture.failure} />
        {photo ? (
          <Button
            label={t('idCheck.send')}
            disabled={Boolean(offline)}
            onPress={capture.send}
          />
        ) : (
          <PhotoButtons
            isMainAction
            limit={offline ? 0 : 1}
            onPick={([file]) => capture.choose(file)}
          />
        )}
      </ActionBar>
    </>
  );
}
