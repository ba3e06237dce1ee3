import { requestStatuses } from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  FormScreen,
  MoneyField,
  Row,
  TextField,
} from '../../../components';
import type { ScreenProps } from '../../../routes';
import { useAnswerForm } from '../hooks/useAnswerForm';
import { useRequestWords } from '../hooks/useRequestWords';

const answers = requestStatuses.filter(status => status !== 'received');

export function RequestAnswerScreen({ route }: ScreenProps<'RequestAnswer'>) {
  const { request } = route.params;
  const { t } = useTranslation();
  const { space, budget } = useRequestWords(request);
  return (
    <FormScreen
      form={useAnswerForm(request)}
      title={t('requests.answerTitle')}
      submitLabel={t('requests.sendAnswer')}
      doneMessage={t('requests.answered')}
    >
      <Card>
        <Row
          title={`${request.requester.displayName} · ${space}`}
          subtitle={`${t('requests.budget')} ${budget}`}
        />
      </Card>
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
