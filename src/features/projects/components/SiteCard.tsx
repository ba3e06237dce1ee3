import type { Project } from '@meokjul/domain/projects';
import { memo } from 'react';
import { View } from 'react-native';
import { Card, Meta, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useScreens } from '../../../routes';
import { CoverCaption, CoverPhoto } from '../../media';
import { CardFooter } from './CardFooter';
import { ProgressSummary } from './ProgressSummary';
import { StatusBadge } from './StatusBadge';

/** A project on the customer's Home. */
export const SiteCard = memo(({ project }: { project: Project }) => {
  const format = useFormat();
  const screens = useScreens();
  return (
    <Card
      onPress={() => screens.navigate('Project', { projectId: project.id })}
    >
      <CoverPhoto
        id={project.coverPhotoId}
        className={project.coverPhotoId ? 'min-h-48 pt-14' : 'min-h-32'}
      >
        <CoverCaption className="items-start gap-2 px-4 pb-4">
          <StatusBadge status={project.status} />
          <Text variant="heading" color="paper" numberOfLines={3}>
            {project.name}
          </Text>
        </CoverCaption>
      </CoverPhoto>
      <View className="gap-3 p-4">
        <Meta icon="Ruler" text={format.area(project.areaM2)} />
        <ProgressSummary project={project} />
      </View>
      <CardFooter project={project} />
    </Card>
  );
});
