import type { Project } from '@meokjul/domain/projects';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { useScreens } from '../../../routes';
import { MediaImage } from '../../media';
import { CardFooter } from './CardFooter';
import { ProgressSummary } from './ProgressSummary';
import { StatusBadge } from './StatusBadge';

/** A project in the staff's list, which is denser than Home and names the customer. */
export const SiteRow = memo(({ project }: { project: Project }) => {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <Card
      onPress={() => screens.navigate('Project', { projectId: project.id })}
    >
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-xl bg-muted">
            {project.coverPhotoId ? (
              <MediaImage id={project.coverPhotoId} />
            ) : (
              <Icon name="House" size={24} />
            )}
          </View>
          <View className="flex-1 gap-1">
            <Text variant="strong" numberOfLines={2}>
              {project.name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <StatusBadge status={project.status} />
              <Text
                variant="note"
                color="subtle"
                numberOfLines={1}
                className="shrink"
              >
                {project.customerNames.join(', ') || t('projects.noCustomer')}
              </Text>
            </View>
          </View>
        </View>
        <ProgressSummary project={project} />
      </View>
      <CardFooter project={project} />
    </Card>
  );
});
