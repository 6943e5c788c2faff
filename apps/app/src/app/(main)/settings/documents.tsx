export { DocumentSettingsScreen as default } from '../../../features/settings/document-settings-screen';
