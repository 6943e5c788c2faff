export { VatSettingsScreen as default } from '../../../features/settings/company-settings-screens';
