import { useTranslation } from 'react-i18next';
import { useScreens } from '../../../routes';
import { useAgreedTotal } from './useAgreedTotal';

/** The documents that staff can issue, as rows of an ActionSheet. A project with a signed contract takes no other. */
export function useIssueActions(projectId: string) {
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const isSigned =
    typeof useAgreedTotal(projectId).data?.contractTotal === 'number';
  const contract = {
    icon: 'FilePenLine',
    tone: 'warning',
    title: t('projects.issueContract'),
    subtitle: t('projects.issueContractHint'),
    onPress: () => navigate('ContractForm', { projectId }),
  } as const;
  const quote = {
    icon: 'ReceiptText',
    tone: 'warning',
    title: t('projects.issueQuote'),
    subtitle: t('projects.issueQuoteHint'),
    onPress: () => navigate('ExtraQuoteForm', { projectId }),
  } as const;
  return isSigned ? [quote] : [contract, quote];
}
