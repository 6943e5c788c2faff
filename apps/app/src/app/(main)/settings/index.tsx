export { SettingsIndex as default } from '../../../features/settings/settings-list';
