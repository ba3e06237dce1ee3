import type { ReviewedCheck } from '@meokjul/domain/idChecks';
import { mediaRoutes } from '@meokjul/domain/media';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Button, CountBadge } from '../../../../components';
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

/** The masked card. Each flagged place is framed from outside, so that nothing hides it, and bears its reason's number. */
function MarkedCard({ uri, image, flags, reasons }: Props & { uri: string }) {
  const { t } = useTranslation();
  return (
    <View
      className="overflow-hidden rounded-xl bg-muted"
      style={{ aspectRatio: image.width / image.height }}
    >
      <Image
        accessible
        aria-label={t('idCheck.review.image')}
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
      {flags.map(({ reason, left, top, width, height }, place) => (
        <View
          key={place}
          accessible
          role="img"
          aria-label={t(`idReasons.${reason}.finding`)}
          className="absolute"
          style={{
            left: share(left),
            top: share(top),
            width: share(width),
            height: share(height),
          }}
        >
          <View className="absolute -inset-1.5 rounded-sm border-2 border-destructive">
            <View className="flex-1 border border-ink" />
          </View>
          <CountBadge
            count={reasons.indexOf(reason) + 1}
            className="absolute -left-6 -top-6"
          />
        </View>
      ))}
    </View>
  );
}

export function IdImage(props: Props) {
  const { t } = useTranslation();
  const query = useIdImage(props.image.id);
  const [enlarged, setEnlarged] = useState(false);
  if (!query.data) {
    return <Pending query={query} />;
  }
  const card = <MarkedCard {...props} uri={query.data} />;
  return (
    <View>
      {enlarged ? (
        <ScrollView horizontal tabIndex={0}>
          <View className="w-[840px]">{card}</View>
        </ScrollView>
      ) : (
        card
      )}
      <Button
        compact
        variant="plain"
        icon={enlarged ? 'ZoomOut' : 'ZoomIn'}
        label={t(enlarged ? 'idCheck.review.shrink' : 'idCheck.review.enlarge')}
        onPress={() => setEnlarged(!enlarged)}
      />
    </View>
  );
}
