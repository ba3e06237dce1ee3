import { awaitsReview, idCheckRoutes } from '@meokjul/domain/idChecks';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Loaded,
  Notice,
  Page,
  PushedScreen,
  Row,
  RowGroup,
  Section,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { CheckCard } from '../components/review/CheckCard';
import { ReviewActions } from '../components/review/ReviewActions';
import { useContract, type OfContract } from '../hooks/useContract';
import { useContractWords } from '../hooks/useContractWords';

function Signer({ contract }: OfContract) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useContractWords();
  return (
    <Card className="items-start gap-1 p-4">
      <Badge {...words.status(contract)} />
      <Text role="heading" variant="title">
        {format.person(contract.signerName)}
      </Text>
      <Text variant="note" color="subtle">
        {`${t('idCheck.review.compare')} · ${contract.particulars.project.name}`}
      </Text>
    </Card>
  );
}

function Dossier({ contract }: OfContract) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, projectId } = contract;
  const query = useRouteQuery(
    cacheKeys.contracts(projectId, id, 'id-review'),
    idCheckRoutes.dossier,
    { params: { id } },
    { staleTime: 0 },
  );
  const underReview = awaitsReview(contract)
    ? query.data?.checks.find(check => check.image)
    : undefined;
  return (
    <Loaded query={query}>
      {({ checks, views }) => (
        <>
          <Page>
            <Signer contract={contract} />
            {contract.status === 'sent' && (
              <Notice tone="info" message={t('idCheck.review.consentFirst')} />
            )}
            {underReview && (
              <Notice tone="info" message={t('idCheck.review.limits')} />
            )}
            <Section title={t('idCheck.review.checks')} count={checks.length}>
              {checks.length === 0 && (
                <Text color="subtle">{t('idCheck.review.none')}</Text>
              )}
              {checks.map(check => (
                <CheckCard
                  key={check.id}
                  check={check}
                  isUnderReview={check === underReview}
                />
              ))}
            </Section>
            {views.length > 0 && (
              <Section title={t('idCheck.review.views')}>
                <RowGroup>
                  {views.map(view => (
                    <Row
                      key={view.id}
                      title={format.person(view.adminName)}
                      subtitle={format.moment(view.at)}
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
          </Page>
          <ReviewActions contract={contract} hasImage={Boolean(underReview)} />
        </>
      )}
    </Loaded>
  );
}

export function IdReviewScreen({ route }: ScreenProps<'IdReview'>) {
  const { t } = useTranslation();
  const query = useContract(route.params.projectId, route.params.contractId);
  return (
    <PushedScreen title={t('idCheck.review.title')}>
      <Loaded query={query}>
        {contract => <Dossier contract={contract} />}
      </Loaded>
    </PushedScreen>
  );
}
