export { CompanySettingsScreen as default } from '../../../features/settings/company-settings-screens';
