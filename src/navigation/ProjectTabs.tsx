import type { Project } from '@meokjul/domain/projects';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentType,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  Chip,
  FontScaleLimit,
  Loaded,
  PushedScreen,
  useKeyboardHeight,
} from '../components';
import { ChatTab, UnreadButton, useRecentMessages } from '../features/chat';
import { DocumentsTab } from '../features/documents';
import { DrawingsTab } from '../features/drawings';
import { OverviewTab, useProject } from '../features/projects';
import { ScheduleTab, useSchedule } from '../features/schedule';
import { LogsTab, useLogs } from '../features/work-logs';
import type { ProjectTabName, ProjectTabProps, ScreenProps } from '../routes';

const Tabs = createBottomTabNavigator();

const tabs: Record<ProjectTabName, ComponentType<ProjectTabProps>> = {
  Overview: OverviewTab,
  Logs: LogsTab,
  Drawings: DrawingsTab,
  Schedule: ScheduleTab,
  Documents: DocumentsTab,
  Chat: ChatTab,
};

function TabStrip({
  state,
  navigation,
  projectId,
}: BottomTabBarProps & ProjectTabProps) {
  const { t } = useTranslation();
  const unreadCount = useProject(projectId).data?.unreadCount;
  const strip = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [centres, setCentres] = useState<Record<number, number>>({});
  const centre = centres[state.index] ?? 0;
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, centre - width / 2) });
  }, [centre, width]);
  // On a small phone, the conversation needs the strip's height while the keyboard is open.
  const isCollapsed = useKeyboardHeight() > 0;
  return (
    <View
      aria-hidden={isCollapsed}
      className={isCollapsed ? 'h-0 overflow-hidden' : 'pt-2'}
    >
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row gap-1.5 px-6">
          {(state.routeNames as ProjectTabName[]).map((name, index) => (
            <View
              key={name}
              onLayout={({ nativeEvent: { layout } }) =>
                setCentres(known => ({
                  ...known,
                  [index]: layout.x + layout.width / 2,
                }))
              }
            >
              <Chip
                role="tab"
                label={t(`tabs.${name}`)}
                selected={index === state.index}
                count={
                  name === 'Chat' && index !== state.index ? unreadCount : 0
                }
                onPress={() => navigation.navigate(name)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** Has what can be read offline on the phone before the signal goes, whichever tabs were opened. */
function FetchAhead({ project }: { project: Project }) {
  useLogs(project.id);
  useSchedule(project.id);
  useRecentMessages(project.roomId);
  return null;
}

export function ProjectTabs({ route }: ScreenProps<'Project'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const project = useProject(projectId);
  const renderStrip = useCallback(
    (props: BottomTabBarProps) => (
      <FontScaleLimit region="bar">
        <TabStrip {...props} projectId={projectId} />
      </FontScaleLimit>
    ),
    [projectId],
  );
  return (
    <PushedScreen
      title={project.data?.name ?? t('projects.title')}
      actions={
        getFocusedRouteNameFromRoute(route) !== 'Chat' && (
          <UnreadButton projectId={projectId} />
        )
      }
    >
      <Loaded query={project}>
        {() => (
          <Tabs.Navigator
            key={projectId}
            backBehavior="none"
            tabBar={renderStrip}
            screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
          >
            {Object.entries(tabs).map(([name, Tab]) => (
              <Tabs.Screen key={name} name={name}>
                {() => <Tab projectId={projectId} />}
              </Tabs.Screen>
            ))}
          </Tabs.Navigator>
        )}
      </Loaded>
      {project.data && <FetchAhead project={project.data} />}
    </PushedScreen>
  );
}
