// The whole app on each phone preset, with the native twins of the device modules.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { App } from '../App';
import { http } from './api/request';
import { shutDown } from './state/launch';
import { writePicture } from './testing/imageManipulator';
import { adapter, calls } from './testing/server';

jest.mock('expo-font', () => ({ useFonts: () => [true] }));

const SLOW = { timeout: 30_000 };
const shows = async (text) => expect((await screen.findAllByText(text, {}, SLOW))[0]).toBeOnTheScreen();

/** Presses the one in front, which is the last. */
async function tap(name, role = 'button') {
  const matches = await screen.findAllByRole(role, { name }, SLOW);
  await act(async () => void fireEvent.press(matches.at(-1)));
}

afterAll(shutDown);

test('from onboarding through a scan to the log, History, recipes, Plus and Delete all data', async () => {
  http.defaults.adapter = adapter;
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: writePicture({ width: 3000, height: 4000 }) }] });
  render(<App />);

  await shows(/Consult a health professional/);
  for (const name of ['Skip', 'Scan menu', 'Allow', 'Choose from library', 'Read menu']) await tap(name);
  await shows('Grilled salmon');
  await shows('2 free left');
  for (const name of ['Log', 'Back']) await tap(name);
  await shows('400 of 2,000 kcal');

  await tap(/AI estimate, 300/);
  await shows('AI estimate, not medical advice.');
  for (const name of ['Increase portion', 'Save']) await tap(name);
  await shows('500 of 2,000 kcal');

  await tap('History', 'tab');
  await shows('Grilled salmon, Chicken salad');
  await tap('Recipes', 'tab');
  await tap(/omelette/);
  await shows('Steps');
  await tap('Back');

  await tap('Settings', 'tab');
  for (const name of ['Get or restore Plus', 'Buy Plus monthly', 'Approve payment']) await tap(name);
  await shows('Plus, monthly');
  for (const name of ['Delete all data', 'Delete everything']) await tap(name);
  await shows('Set my goals');
  expect(calls()).toContain('DELETE /install-data');
});
