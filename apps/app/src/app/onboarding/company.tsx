export { CompanyStep as default } from '../../features/onboarding/onboarding-steps';
