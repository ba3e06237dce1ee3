import { z } from 'zod';
import { id, instant, optionalText } from './fields';
import { clientId, route } from './route';

export const mediaKinds = [
  'site_photo',
  'floor_plan',
  'rendering',
  'id_card',
  'signature',
  'chat_image',
  'reference',
  'portfolio',
  'document',
] as const;
export type MediaKind = (typeof mediaKinds)[number];

const MIB = 1024 * 1024;
export const MAX_IMAGE_BYTES = 15 * MIB;
export const MAX_DOCUMENT_BYTES = 50 * MIB;
export const MAX_IMAGE_PIXELS = 120_000_000;

export const MAX_TITLE_CHARACTERS = 120;
export const PDF_MIME = 'application/pdf';

/**
 * The long edge of each size that an image is served in. `full` binds photos alone: a drawing is kept
 * whole, and is zoomed in `large`, the most that a phone can safely decode. A `tile` is the middle square.
 */
export const imageEdge = {
  tile: 256,
  thumb: 480,
  preview: 1280,
  large: 4096,
  full: 2560,
} as const;
export type ImageSize = keyof typeof imageEdge;

export const mediaFile = z.object({
  id,
  projectId: id.nullable(),
  kind: z.enum(mediaKinds),
  storageKey: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  fileName: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  revision: z.int().nullable(),
  title: z.string().nullable(),
  uploadedBy: id,
  createdAt: instant,
});
export type MediaFile = z.output<typeof mediaFile>;

/** The multipart fields that come before `file`. */
export const uploadFields = z.object({
  kind: z.enum(mediaKinds),
  projectId: id.optional(),
  title: optionalText(MAX_TITLE_CHARACTERS),
  /** Replaces the part's own name, which phones can only send in ASCII. */
  fileName: optionalText(200),
  clientId,
});
export type UploadFields = z.output<typeof uploadFields>;

export const mediaRoutes = {
  upload: route({
    method: 'POST',
    path: '/media',
    access: 'user',
    summary: 'Upload a file as multipart: the fields first, then `file`',
    reply: mediaFile,
    status: 201,
  }),
  fetch: route({
    method: 'GET',
    path: '/media/:id',
    access: 'user',
    summary: "A file's bytes, or a smaller JPEG of it",
    query: z.object({
      size: z
        .enum(['tile', 'thumb', 'preview', 'large', 'full'])
        .default('full'),
    }),
    reply: z.unknown(),
  }),
};
