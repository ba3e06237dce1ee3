import type { ReviewedCheck } from '@meokjul/domain/idChecks';
import { mediaRoutes } from '@meokjul/domain/media';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { CountBadge } from '../../../../components';
import { cacheKeys, useService } from '../../../../infrastructure';
import { Pending } from '../Pending';

declare const btoa: (bytes: string) => string;

/** The image as a data address, or the refusal that came in its place. */
function readBody(body: ArrayBuffer, _headers: unknown, status?: number) {
  const bytes = Array.from(new Uint8Array(body), byte =>
    String.fromCharCode(byte),
  ).join('');
  return status === 200
    ? `data:image/jpeg;base64,${btoa(bytes)}`
    : JSON.parse(bytes);
}

/** Fetched into memory and dropped with the screen. Given an address, Android would keep the image on disk. */
function useIdImage(id: string) {
  const api = useService('api');
  return useQuery({
    queryKey: cacheKeys.idImage(id),
    queryFn: async ({ signal }) =>
      (await api(
        mediaRoutes.fetch,
        { params: { id } },
        { signal, responseType: 'arraybuffer', transformResponse: readBody },
      )) as string,
    staleTime: 'static',
    gcTime: 0,
  });
}

const share = (fraction: number) => `${fraction * 100}%` as const;

interface Props extends Pick<ReviewedCheck, 'flags' | 'reasons'> {
  image: NonNullable<ReviewedCheck['image']>;
}

/** The masked card, with a box on each flagged place that bears its reason's number. */
export function IdImage({ image, flags, reasons }: Props) {
  const { t } = useTranslation();
  const query = useIdImage(image.id);
  if (!query.data) {
    return <Pending query={query} />;
  }
  return (
    <View
      className="overflow-hidden rounded-xl bg-muted"
      style={{ aspectRatio: image.width / image.height }}
    >
      <Image
        accessible
        aria-label={t('idCheck.review.image')}
        source={{ uri: query.data }}
        style={StyleSheet.absoluteFill}
      />
      {flags.map(({ reason, left, top, width, height }, place) => (
        <View
          key={place}
          accessible
          role="img"
          aria-label={t(`idReasons.${reason}.finding`)}
          className="absolute rounded-sm border-2 border-destructive"
          style={{
            left: share(left),
            top: share(top),
            width: share(width),
            height: share(height),
          }}
        >
          <View className="flex-1 border border-ink" />
          <CountBadge
            count={reasons.indexOf(reason) + 1}
            className="absolute -left-4 -top-4"
          />
        </View>
      ))}
    </View>
  );
}
