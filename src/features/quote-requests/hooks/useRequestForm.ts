import { typedArea } from '@meokjul/domain/area';
import { typedLumpSum } from '@meokjul/domain/money';
import { spaceType, type PortfolioItem } from '@meokjul/domain/portfolio';
import {
  budgetInOrder,
  MAX_REFERENCE_PHOTOS,
  requestFields,
  requestRoutes,
} from '@meokjul/domain/quoteRequests';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSubmitForm } from '../../../components';
import { useChanged, useService } from '../../../infrastructure';
import { usePhotoUploads } from '../../media';

const schema = requestFields
  .extend({
    spaceType: z.string().pipe(spaceType),
    areaM2: typedArea,
    budgetMin: typedLumpSum,
    budgetMax: typedLumpSum,
  })
  .check(budgetInOrder);

export function useRequestForm(portfolioItem?: PortfolioItem) {
  const api = useService('api');
  const changed = useChanged();
  const uploads = usePhotoUploads({
    kind: 'reference',
    max: MAX_REFERENCE_PHOTOS,
  });
  const form = useSubmitForm({
    schema,
    initial: {
      spaceType: portfolioItem?.spaceType ?? '',
      areaM2: '',
      region: '',
      budgetMin: '',
      budgetMax: '',
      startMonth: '',
      notes: '',
    },
    async send(values, clientId) {
      const referenceFileIds = await uploads.finish();
      await api(requestRoutes.send, {
        body: {
          ...values,
          referenceFileIds,
          portfolioItemId: portfolioItem?.id,
          clientId,
        },
      });
      changed({ type: 'requests.changed' });
    },
  });

  // A reversed range is reported under its upper end, yet can be put right at the lower.
  const { control, getFieldState, trigger } = form.fields;
  const lowest = useWatch({ control, name: 'budgetMin' });
  useEffect(() => {
    if (getFieldState('budgetMax').invalid) {
      trigger('budgetMax');
    }
  }, [lowest, getFieldState, trigger]);

  return { form, uploads };
}
