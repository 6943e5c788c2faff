export { BankStep as default } from '../../features/onboarding/onboarding-steps';
