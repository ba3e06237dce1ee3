import type { QuoteRequest } from '@meokjul/domain/quoteRequests';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useIsStaff } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { useRequestWords } from '../hooks/useRequestWords';

export const RequestCard = memo(({ request }: { request: QuoteRequest }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const isStaff = useIsStaff();
  const { space, budget, status } = useRequestWords(request);
  const { id, region, requester, staffReply } = request;
  return (
    <DocumentCard
      context={isStaff ? `${requester.displayName} · ${region}` : region}
      title={space}
      amount={request.quotedAmount ?? undefined}
      detail={
        staffReply && !isStaff
          ? staffReply
          : `${t('requests.budget')} ${budget}`
      }
      status={status}
      note={format.moment(request.createdAt)}
      onPress={() => screens.navigate('Request', { requestId: id })}
    />
  );
});
