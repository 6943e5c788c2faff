import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './render-app';

it('goes from the welcome screen to the tab bar', async () => {
  const user = userEvent.setup();
  renderApp('/');

  await user.press(await screen.findByText('Set up my company'));
  await user.paste(await screen.findByLabelText('Company name'), 'Gipserei Rossi');
  await user.paste(screen.getByLabelText('Postcode'), '3700');
  await user.paste(screen.getByLabelText('Town'), 'Spiez');
  await user.press(screen.getByText('Continue'));
  await screen.findByLabelText('QR-IBAN');
  await user.press(screen.getByText('Continue'));
  await user.press(await screen.findByText('Finish'));

  expect(await screen.findByRole('link', { name: 'Projects' })).toBeOnTheScreen();
});
