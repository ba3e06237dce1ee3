import { changedItems, changedLines } from '@meokjul/domain/contractChanges';
import type { Contract } from '@meokjul/domain/contracts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { useContractWords } from './useContractWords';

/** With no `before` it is new, and with no `after` it was taken out. */
export interface WordedChange {
  label: string;
  before?: string | null;
  after?: string | null;
}

/** Everything that one version says differently from another. */
export function useChanges(previous: Contract, contract: Contract) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useContractWords();
  const price = (amount?: number) =>
    amount === undefined ? undefined : words.price(amount);

  type Reading = (version: Contract) => string | null;
  const fact = (label: string, read: Reading, identify = read) =>
    identify(previous) === identify(contract)
      ? []
      : [{ label, before: read(previous), after: read(contract) }];
  const { removed, added } = changedLines(previous.terms, contract.terms);

  const changes: WordedChange[] = [
    ...fact(t('contracts.total'), ({ total }) => format.won(total)),
    ...changedItems(previous.items, contract.items).map(item => ({
      label: item.label,
      before: price(item.before),
      after: price(item.after),
    })),
    ...fact(t('contracts.vat.title'), ({ vat }) => t(`contracts.vat.${vat}`)),
    ...fact(t('contracts.instalments'), ({ instalments }) =>
      instalments
        .map(({ label, percent }) => `${label} ${percent}%`)
        .join(', '),
    ),
    ...fact(t('contracts.signer'), ({ signerName }) =>
      format.person(signerName),
    ),
    ...fact(t('contracts.period'), words.period),
    ...fact(
      t('contracts.site'),
      version => `${version.particulars.project.name}\n${words.site(version)}`,
    ),
    ...fact(
      t('contracts.firm'),
      version => `${version.particulars.firm.name}\n${words.firm(version)}`,
    ),
    ...fact(
      t('contracts.attachment'),
      version => version.attachmentName,
      version => version.attachmentFileId,
    ),
    {
      label: t('contracts.terms'),
      before: removed.join('\n'),
      after: added.join('\n'),
    },
  ];
  return changes.filter(({ before, after }) => before || after);
}
