import { z } from 'zod';
import { areaM2 } from './area';
import { id, ids, instant, readDecimal, text, typedNumber } from './fields';
import { clientId, done, pageOf, pageQuery, route } from './route';

export const MAX_PORTFOLIO_PHOTOS = 30;

export const spaceTypes = [
  'apartment',
  'house',
  'office',
  'shop',
  'other',
] as const;
export const spaceType = z.enum(spaceTypes);
export type SpaceType = z.output<typeof spaceType>;

const portfolioItem = z.object({
  id,
  title: z.string(),
  spaceType,
  areaM2: z.number(),
  durationDays: z.int(),
  description: z.string(),
  /** The first is the cover. */
  photoIds: z.array(id),
  published: z.boolean(),
  createdAt: instant,
});
export type PortfolioItem = z.output<typeof portfolioItem>;

const durationDays = z.int().min(1).max(3650);
const description = text(4000, 0);
const photoIds = ids(MAX_PORTFOLIO_PHOTOS);

/** Days from `28`, `28일` or `4주`. */
export const typedDuration = typedNumber(typed => {
  const weeks = /(주|weeks?)\s*$/i.exec(typed);
  const unit = weeks ?? /(일|days?)\s*$/i.exec(typed);
  const count = readDecimal(typed.slice(0, unit?.index));
  return count !== null && weeks ? count * 7 : count;
}, 'not_a_number').pipe(durationDays);

export const portfolioFields = z.object({
  title: text(80),
  spaceType,
  areaM2,
  durationDays,
  description,
  published: z.boolean(),
});

export const portfolioRoutes = {
  list: route({
    method: 'GET',
    path: '/portfolio',
    access: 'user',
    summary:
      'Published work, with how much there is of each space type. Staff also get the unpublished',
    query: pageQuery.extend({ spaceType: spaceType.optional() }),
    reply: pageOf(portfolioItem).extend({
      counts: z.record(spaceType, z.int()),
    }),
  }),
  create: route({
    method: 'POST',
    path: '/portfolio',
    access: 'staff',
    summary: 'Add an item to the portfolio',
    body: portfolioFields.extend({
      description: description.default(''),
      photoIds: photoIds.default([]),
      published: z.boolean().default(false),
      clientId,
    }),
    reply: portfolioItem,
    status: 201,
  }),
  read: route({
    method: 'GET',
    path: '/portfolio/:id',
    access: 'user',
    summary: 'One portfolio item',
    reply: portfolioItem,
  }),
  edit: route({
    method: 'PATCH',
    path: '/portfolio/:id',
    access: 'staff',
    summary:
      'Change, publish or unpublish an item. With `seenPhotoIds`, photos that others added meanwhile stay',
    body: portfolioFields
      .extend({ photoIds, seenPhotoIds: photoIds })
      .partial(),
    reply: portfolioItem,
  }),
  remove: route({
    method: 'DELETE',
    path: '/portfolio/:id',
    access: 'staff',
    summary: 'Delete an item with its photos',
    reply: done,
  }),
};
