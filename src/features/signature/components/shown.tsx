import { inkBox, penWidth, type Signature } from '@meokjul/domain/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaImage } from '../../media';
import { Ink } from './Ink';

function Slip({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.kept')}
      className="h-32 rounded-xl border border-border bg-paper p-4"
    >
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** A signature that was just drawn, and is not sent yet. */
export function SignaturePreview({ signature }: { signature: Signature }) {
  const { x, y, width, height } = inkBox(signature, penWidth(signature));
  return (
    <Slip>
      <Ink drawn={signature} viewBox={`${x} ${y} ${width} ${height}`} />
    </Slip>
  );
}

/** A signature that the server keeps. */
export const KeptSignature = ({ fileId }: { fileId: string }) => (
  <Slip>
    <MediaImage id={fileId} size="full" fit="contain" />
  </Slip>
);
