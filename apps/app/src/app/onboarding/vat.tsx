export { VatStep as default } from '../../features/onboarding/onboarding-steps';
