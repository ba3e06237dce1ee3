import type { Firm } from '@meokjul/domain/firm';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ContactButton,
  EmptyState,
  IconButton,
  Loaded,
  Page,
  PushedScreen,
  Row,
  RowGroup,
  Text,
} from '../../../components';
import { useUser } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { useFirm } from '../hooks/useFirm';

function FirmDetails({ firm }: { firm: Firm }) {
  const { t } = useTranslation();
  return (
    <Page>
      <Card className="gap-1 p-5">
        <Text role="heading" variant="title">
          {firm.name}
        </Text>
        <Text color="subtle">
          {t('firm.representative')} · {firm.representative}
        </Text>
      </Card>
      <RowGroup>
        <Row
          icon="BadgeCheck"
          tone="success"
          title={firm.licenceNumber}
          subtitle={t('firm.licenceNumber')}
        />
        <Row
          icon="Building2"
          title={firm.businessNumber}
          subtitle={t('firm.businessNumber')}
        />
      </RowGroup>
      <RowGroup>
        <Row title={firm.phone} subtitle={t('firm.phone')}>
          <ContactButton label={t('firm.call')} address={firm.phone} />
        </Row>
        <Row title={firm.email} subtitle={t('firm.email')}>
          <ContactButton label={t('firm.write')} address={firm.email} />
        </Row>
        <Row title={firm.address} subtitle={t('firm.address')} />
      </RowGroup>
    </Page>
  );
}

export function FirmScreen({ navigation }: ScreenProps<'Firm'>) {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const edit = () => navigation.navigate('FirmForm');
  return (
    <PushedScreen
      title={t('firm.title')}
      actions={
        isAdmin && (
          <IconButton icon="Pencil" label={t('firm.edit')} onPress={edit} />
        )
      }
    >
      <Loaded query={useFirm()}>
        {firm =>
          firm.name ? (
            <FirmDetails firm={firm} />
          ) : (
            <EmptyState
              icon="Building2"
              title={t('firm.emptyTitle')}
              hint={t(isAdmin ? 'firm.neededHint' : 'firm.emptyHint')}
            >
              {isAdmin && <Button label={t('firm.fillIn')} onPress={edit} />}
            </EmptyState>
          )
        }
      </Loaded>
    </PushedScreen>
  );
}
