import type { Project } from '@meokjul/domain/projects';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded, Notice, SkeletonFrame } from '../../../components';
import { Unreachable, useParcels } from '../../../infrastructure';
import type { ProjectTabProps } from '../../../routes';
import { useProject } from '../../projects';
import type { Timeline } from '../client/timeline';
import { Composer } from '../components/Composer';
import {
  Conversation,
  showNewest,
  type LineList,
} from '../components/Conversation';
import { useRoom } from '../hooks/useRoom';

const nothingYet: Timeline = { messages: [], reads: [] };
const greyBubbles = [
  'h-10 w-1/2',
  'h-16 w-2/3',
  'h-10 w-2/5 self-end',
  'h-10 w-3/5',
];

function GreyBubbles() {
  return (
    <SkeletonFrame className="justify-end p-4">
      {greyBubbles.map(shape => (
        <View key={shape} className={`rounded-2xl bg-muted ${shape}`} />
      ))}
    </SkeletonFrame>
  );
}

function Room({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { visit, timeline } = useRoom(project.roomId);
  const list = useRef<LineList>(null);
  // What the user writes shows at once, even in a room that has never been loaded.
  const hasUnsent = useParcels('chat', project.id).length > 0;
  const data = timeline.data ?? (hasUnsent ? nothingYet : undefined);
  const { error, isFetching, refetch, dataUpdatedAt } = timeline;
  return (
    <View className="mt-2 flex-1 border-t border-border bg-background">
      {data === nothingYet && error instanceof Unreachable && (
        <View className="px-4 pt-2">
          <Notice tone="neutral" message={t('chat.historyLater')} />
        </View>
      )}
      <Loaded
        query={{ data, error, isFetching, refetch, dataUpdatedAt }}
        skeleton={<GreyBubbles />}
      >
        {shown => (
          <Conversation
            project={project}
            visit={visit}
            timeline={shown}
            list={list}
          />
        )}
      </Loaded>
      <Composer project={project} onSend={() => showNewest(list)} />
    </View>
  );
}

export function ChatTab({ projectId }: ProjectTabProps) {
  const { data: project } = useProject(projectId);
  return project && <Room project={project} />;
}
