import { daysBetween } from '@meokjul/domain/seoul';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  FactTiles,
  Loaded,
  Meta,
  Page,
  Row,
  RowGroup,
  Section,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useIsStaff } from '../../../infrastructure';
import { useScreens, type ProjectTabProps } from '../../../routes';
import { ManagerRow } from '../components/ManagerRow';
import { PendingRows } from '../components/PendingRows';
import { ProgressSummary } from '../components/ProgressSummary';
import { StaffActions } from '../components/StaffActions';
import { StatusBadge } from '../components/StatusBadge';
import { useProject } from '../hooks/useProject';

export function OverviewTab({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const isStaff = useIsStaff();
  return (
    <Loaded query={useProject(projectId)}>
      {project => (
        <>
          <Page underButton={isStaff}>
            <PendingRows project={project} />
            <Card className="gap-4 p-5">
              <View className="items-start gap-2">
                <StatusBadge status={project.status} />
                <Text variant="heading">{project.name}</Text>
                <Meta icon="MapPin" text={project.siteLabel} />
              </View>
              <ProgressSummary project={project} />
            </Card>
            <FactTiles
              facts={[
                {
                  icon: 'Calendar',
                  label: t('projects.startDate'),
                  value: format.day(project.startDate),
                },
                {
                  icon: 'CalendarCheck',
                  label: t('projects.endDate'),
                  value: format.day(project.endDate),
                },
                {
                  icon: 'Ruler',
                  label: t('projects.area'),
                  value: format.area(project.areaM2),
                },
                {
                  icon: 'Clock',
                  label: t('projects.duration'),
                  value: t('projects.days', {
                    count: daysBetween(project.startDate, project.endDate) + 1,
                  }),
                },
              ]}
            />
            <Section title={t('projects.manager')}>
              <RowGroup>
                <ManagerRow manager={project.manager} />
              </RowGroup>
            </Section>
            {isStaff && (
              <Section title={t('projects.customers.members')}>
                <RowGroup>
                  <Row
                    icon="Users"
                    title={
                      project.customerNames.join(', ') ||
                      t('projects.noCustomer')
                    }
                    subtitle={t('projects.customers.hint')}
                    onPress={() => screens.navigate('Customers', { projectId })}
                  />
                </RowGroup>
              </Section>
            )}
          </Page>
          {isStaff && <StaffActions project={project} />}
        </>
      )}
    </Loaded>
  );
}
