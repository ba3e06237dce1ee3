import type { QuoteRequest } from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Card,
  FactTiles,
  Loaded,
  Page,
  PushedScreen,
  Row,
  Section,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useIsStaff } from '../../../infrastructure';
import { useScreens, type ScreenProps } from '../../../routes';
import { PhotoGrid } from '../../media';
import { FirmReply } from '../components/FirmReply';
import { RequestActions } from '../components/RequestActions';
import { Requester } from '../components/Requester';
import { useRequest } from '../hooks/useRequest';
import { useRequestWords } from '../hooks/useRequestWords';

function Particulars({ request }: { request: QuoteRequest }) {
  const { notes, portfolioItem, referenceFileIds } = request;
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const isStaff = useIsStaff();
  const { space, budget, start, status } = useRequestWords(request);
  return (
    <Page>
      <View className="items-start gap-1">
        <Badge {...status} />
        <Text role="heading" variant="sheetTitle" className="max-w-full">
          {space}
        </Text>
        <Text variant="note" color="subtle">
          {t('requests.sentAt', { moment: format.moment(request.createdAt) })}
        </Text>
      </View>
      {isStaff && <Requester requester={request.requester} />}
      <FirmReply request={request} />
      <FactTiles
        facts={[
          {
            icon: 'MapPin',
            label: t('requests.region'),
            value: request.region,
          },
          { icon: 'Calendar', label: t('requests.startMonth'), value: start },
          { icon: 'Wallet', label: t('requests.budget'), value: budget },
        ]}
      />
      {notes ? (
        <Section title={t('requests.notes')}>
          <Text selectable>{notes}</Text>
        </Section>
      ) : null}
      {referenceFileIds.length > 0 && (
        <Section title={t('requests.photos')} count={referenceFileIds.length}>
          <PhotoGrid photoIds={referenceFileIds} />
        </Section>
      )}
      {portfolioItem && (
        <Card>
          <Row
            icon="Images"
            title={portfolioItem.title}
            subtitle={t('requests.inspiration')}
            onPress={() =>
              screens.navigate('PortfolioItem', { itemId: portfolioItem.id })
            }
          />
        </Card>
      )}
    </Page>
  );
}

export function RequestScreen({ route }: ScreenProps<'Request'>) {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t('requests.title')}>
      <Loaded query={useRequest(route.params.requestId)}>
        {request => (
          <>
            <Particulars request={request} />
            <RequestActions request={request} />
          </>
        )}
      </Loaded>
    </PushedScreen>
  );
}
