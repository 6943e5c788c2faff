import { screen, userEvent } from '@testing-library/react-native';
import { localAuthSession } from '../../dev/stand-ins/local-auth-session';
import { renderApp } from './render-app';

const createSession = jest.spyOn(localAuthSession, 'createSession');

async function submitSignIn() {
  await userEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await screen.findByText(/has no server/);
}

it('signs in at the typed server address', async () => {
  renderApp('/sign-in');
  await userEvent.paste(await screen.findByLabelText('Server address'), 'aebi.example');
  await userEvent.paste(screen.getByLabelText('E-mail'), 'info@aebi.example');
  await userEvent.paste(screen.getByLabelText('Password'), 'Pinsel und Roller');
  await submitSignIn();
  expect(createSession).toHaveBeenLastCalledWith('https://aebi.example', {
    email: 'info@aebi.example',
    password: 'Pinsel und Roller',
  });
});

it('signs in with the link that the web page hands over', async () => {
  renderApp('/sign-in?server=https%3A%2F%2Faebi.example&token=abc');
  await submitSignIn();
  expect(createSession).toHaveBeenLastCalledWith('https://aebi.example', { linkToken: 'abc' });
});
