import { requestStatuses } from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  FormScreen,
  MoneyField,
  Notice,
  Row,
  TextField,
} from '../../../components';
import type { ScreenProps } from '../../../routes';
import { FirmReply } from '../components/FirmReply';
import { useAnswerForm } from '../hooks/useAnswerForm';
import { useRequest } from '../hooks/useRequest';
import { useRequestWords } from '../hooks/useRequestWords';

const answers = requestStatuses.filter(status => status !== 'received');

export function RequestAnswerScreen({ route }: ScreenProps<'RequestAnswer'>) {
  const opened = route.params.request;
  const request = useRequest(opened.id).data ?? opened;
  const { t } = useTranslation();
  const { space, budget, status } = useRequestWords(request);
  const form = useAnswerForm(request);
  const overtaken =
    request.answeredAt !== opened.answeredAt && !form.busy && !form.sent;
  return (
    <FormScreen
      form={form}
      title={t('requests.answerTitle')}
      submitLabel={t(
        overtaken ? 'requests.replaceAnswer' : 'requests.sendAnswer',
      )}
      doneMessage={t('requests.answered')}
    >
      <Card>
        <Row
          title={`${request.requester.displayName} · ${space}`}
          subtitle={`${t('requests.budget')} ${budget}`}
        />
      </Card>
      {overtaken && (
        <>
          <Notice
            tone="warning"
            message={t('requests.overtaken', { status: status.label })}
          />
          <FirmReply request={request} />
        </>
      )}
      <ChoiceField
        name="status"
        label={t('requests.statusLabel')}
        hint={t('requests.answerStatusHint')}
        choices={answers.map(value => ({
          value,
          label: t(`requests.status.${value}`),
        }))}
      />
      <TextField
        multiline
        name="staffReply"
        label={t('requests.message')}
        placeholder={t('requests.messageExample')}
      />
      <MoneyField
        lumpSum
        optional
        name="quotedAmount"
        label={t('requests.quotedAmount')}
        placeholder={t('requests.budgetMinExample')}
      />
    </FormScreen>
  );
}
