import type { QuoteRequest } from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { toneOf } from '../../../theme';

/** A request's facts, as its card and its screen both put them. */
export function useRequestWords(request: QuoteRequest) {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    space: `${t(`portfolio.space.${request.spaceType}`)} ${format.area(request.areaM2)}`,
    budget: t('requests.budgetRange', {
      min: format.won(request.budgetMin),
      max: format.won(request.budgetMax),
    }),
    start: t('requests.month', format.named(`${request.startMonth}-01`)),
    status: request.projectId
      ? { label: t('requests.becameProject'), tone: toneOf.accepted }
      : {
          label: t(`requests.status.${request.status}`),
          tone: toneOf[request.status],
        },
  };
}
