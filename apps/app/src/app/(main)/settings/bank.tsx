export { BankSettingsScreen as default } from '../../../features/settings/company-settings-screens';
