import { mediaRoutes, type ImageSize } from '@meokjul/domain/media';
import { pathOf } from '@meokjul/domain/route';

export const mediaUrl = (serverUrl: string, id: string, size: ImageSize) =>
  `${serverUrl}${pathOf(mediaRoutes.fetch, { id })}?size=${size}`;
