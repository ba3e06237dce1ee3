import { typedArea } from '@meokjul/domain/area';
import {
  MAX_PORTFOLIO_PHOTOS,
  portfolioFields,
  portfolioRoutes,
  spaceType,
  typedDuration,
  type PortfolioItem,
} from '@meokjul/domain/portfolio';
import { z } from 'zod';
import { changedFields, useSubmitForm } from '../../../components';
import { useChanged, useService } from '../../../infrastructure';
import { usePhotoUploads } from '../../media';

const schema = portfolioFields.extend({
  spaceType: z.string().pipe(spaceType),
  areaM2: typedArea,
  durationDays: typedDuration,
});

const blank = {
  title: '',
  spaceType: '',
  areaM2: '',
  durationDays: '',
  description: '',
  published: false,
};

export function usePortfolioForm(item?: PortfolioItem) {
  const api = useService('api');
  const changed = useChanged();
  const uploads = usePhotoUploads({
    kind: 'portfolio',
    max: MAX_PORTFOLIO_PHOTOS,
    initialIds: item?.photoIds,
  });
  const form = useSubmitForm({
    schema,
    initial: item
      ? {
          ...portfolioFields.parse(item),
          areaM2: String(item.areaM2),
          durationDays: String(item.durationDays),
        }
      : blank,
    async send(values, clientId) {
      const photoIds = await uploads.finish();
      const saved = await (item
        ? api(portfolioRoutes.edit, {
            params: { id: item.id },
            body: {
              ...changedFields(item, values),
              photoIds,
              seenPhotoIds: item.photoIds,
            },
          })
        : api(portfolioRoutes.create, {
            body: { ...values, photoIds, clientId },
          }));
      changed({ type: 'portfolio.changed' });
      return saved;
    },
  });
  return { form, uploads };
}
