export { NumberingSettingsScreen as default } from '../../../features/settings/numbering-settings-screen';
