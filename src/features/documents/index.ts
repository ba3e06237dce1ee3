export { DocumentsTab } from './screens/DocumentsTab';
