import { allows } from '@meokjul/domain/contractStatus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow, Card, RowGroup, Section, Text } from '../../../components';
import type { Consent } from '../hooks/useConsent';
import type { OfContract } from '../hooks/useContract';
import { useContractWords } from '../hooks/useContractWords';
import { ConsentList } from './ConsentList';
import { Totals } from './Totals';

const ARTICLE_HEADING = /^(제\s?\d+\s?조\s?[([].{1,30}[)\]])\n/;

function Article({ text }: { text: string }) {
  const [whole = '', heading] = ARTICLE_HEADING.exec(text) ?? [];
  return (
    <View className="gap-1">
      {heading ? <Text variant="strong">{heading}</Text> : null}
      <Text selectable>{text.slice(whole.length)}</Text>
    </View>
  );
}

/** All that the PDF says, as ordinary text. With `consent`, the items can be ticked. */
export function ContractText({
  contract,
  consent,
}: OfContract & { consent?: Consent }) {
  const { t } = useTranslation();
  const words = useContractWords();
  const { items, instalments, terms, particulars, status } = contract;
  return (
    <>
      <Section title={t('contracts.items')} count={items.length}>
        {consent ? (
          <ConsentList contract={contract} consent={consent} />
        ) : (
          <RowGroup>
            {items.map(({ id, label, amount, consented }) => (
              <AmountRow
                key={id}
                label={label}
                amount={words.price(amount)}
                note={
                  consented && allows(status, 'supersede')
                    ? t('contracts.consent.given')
                    : undefined
                }
              />
            ))}
            <Totals of={contract} />
          </RowGroup>
        )}
      </Section>
      <Section title={t('contracts.instalments')}>
        <RowGroup>
          {instalments.map(({ label, percent, amount }, place) => (
            <AmountRow
              key={place}
              label={label}
              note={`${percent}%`}
              amount={amount}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('contracts.terms')}>
        <Card className="gap-4 p-4">
          {terms.split(/\n\s*\n/).map((text, place) => (
            <Article key={place} text={text} />
          ))}
        </Card>
      </Section>
      {particulars.firm.name ? (
        <Section title={t('contracts.firm')}>
          <Card className="gap-1 p-4">
            <Text variant="strong">{particulars.firm.name}</Text>
            <Text selectable variant="note" color="subtle">
              {words.firm(contract)}
            </Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
