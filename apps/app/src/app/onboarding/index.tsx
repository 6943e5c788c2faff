export { WelcomeStep as default } from '../../features/onboarding/welcome-step';
