import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionSheet,
  Failure,
  FloatingButton,
  PagedList,
  Row,
  RowGroup,
  Section,
  useOpen,
} from '../../../components';
import { useChanged, useIsStaff } from '../../../infrastructure';
import type { ProjectTabProps } from '../../../routes';
import { ProjectContracts } from '../../contracts';
import { ListedQuote, useQuoteList } from '../../extra-quotes';
import { useAgreedTotal, useIssueActions } from '../../projects';
import { RunningTotal } from '../components/RunningTotal';

function IssueButton({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const sheet = useOpen();
  const actions = useIssueActions(projectId);
  const [first, second] = actions;
  if (first && !second) {
    return <FloatingButton label={first.title} onPress={first.onPress} />;
  }
  return (
    <>
      <FloatingButton label={t('documents.issue')} onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={t('documents.issue')}
        actions={actions}
      />
    </>
  );
}

export function DocumentsTab({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const changed = useChanged();
  const quotes = useQuoteList(projectId);
  const agreed = useAgreedTotal(projectId);

  // Pulling the list down reloads all that is above the quotes too.
  function refetch() {
    changed({ type: 'project.changed', projectId, subject: 'contracts' });
    return quotes.refetch();
  }

  const noQuotes = (
    <RowGroup>
      <Row
        icon="ReceiptText"
        tone="neutral"
        title={t('documents.noQuotes')}
        subtitle={t(
          isStaff ? 'documents.staffNoQuotesHint' : 'documents.noQuotesHint',
        )}
      />
    </RowGroup>
  );
  return (
    <>
      <PagedList
        query={{ ...quotes, refetch }}
        renderItem={({ item }) => <ListedQuote quote={item} />}
        empty={null}
        ListHeaderComponent={
          <View className="-mb-1 gap-5">
            {agreed.data ? (
              <RunningTotal agreed={agreed.data} />
            ) : (
              <Failure error={agreed.error} />
            )}
            <Section title={t('documents.contracts')}>
              <ProjectContracts projectId={projectId} />
            </Section>
            <Section title={t('documents.quotes')}>
              {quotes.data?.items.length === 0 && noQuotes}
            </Section>
          </View>
        }
      />
      {isStaff && <IssueButton projectId={projectId} />}
    </>
  );
}
