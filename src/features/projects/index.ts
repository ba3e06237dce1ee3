import type { Screens } from '../../routes';
import { CustomersScreen } from './screens/CustomersScreen';
import { ProjectFormScreen } from './screens/ProjectFormScreen';

export { ProgressSummary } from './components/ProgressSummary';
export { useAgreedTotal } from './hooks/useAgreedTotal';
export { useProjectPeople } from './hooks/useCustomers';
export { useIssueActions } from './hooks/useIssueActions';
export { useProject } from './hooks/useProject';
export { HomeScreen } from './screens/HomeScreen';
export { OverviewTab } from './screens/OverviewTab';
export { StaffProjectsScreen } from './screens/StaffProjectsScreen';

export const projectScreens: Screens = {
  ProjectForm: () => ProjectFormScreen,
  Customers: () => CustomersScreen,
};
