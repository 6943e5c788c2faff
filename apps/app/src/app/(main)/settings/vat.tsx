export { VatSettingsScreen as default } from '../../../features/settings/vat-settings-screen';
