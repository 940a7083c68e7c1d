import { screen } from '@testing-library/react-native';
import { createFakeSpeechEngine } from '../../dev/fakeSpeechEngine';
import {
  advanceTime,
  answerCorrectly,
  listStoredAttempts,
  pressControl,
  renderApp,
  startMode,
} from '../support/screenDriver';

const FALLBACK_TOAST = /the record is shown as text/;

const renderWithVoice = (engineOptions) =>
  renderApp({
    settings: { voiceOn: true },
    speechEngine: createFakeSpeechEngine({ utteranceMs: 2000, ...engineOptions }),
  });

test('lines follow onDone, the clock waits for the decision line, and the Court rules', async () => {
  const services = await renderWithVoice();
  await startMode('Trial');
  await advanceTime(1900);
  expect(screen.queryByText('I was at work.')).toBeNull();
  await advanceTime(4100 + 1500);
  await answerCorrectly();
  expect(listStoredAttempts(services)).toMatchObject([{ responseMs: 1500 }]);
  expect(services.speechEngine.utterances).toMatchObject([
    { voice: 'voice-3', text: 'You represent the father. Final trial.' },
    { voice: 'voice-2', text: 'I was at work.' },
    { voice: 'voice-1', text: expect.stringContaining('Decision line') },
    { voice: 'voice-3', text: expect.stringContaining('Rule eight-oh-three, two') },
  ]);
});

test.each([
  ['fails', { behavior: 'fail' }, 2000],
  ['never calls back', { behavior: 'silent' }, 5000],
  ['starts and never finishes', { behavior: 'stall' }, 10400],
  ['has no voices', { voiceCount: 0 }, 100],
  ['never lists its voices', { voiceListDelayMs: 1e9 }, 1500],
])(
  'an engine that %s falls back to text with a toast',
  async (description, engineOptions, timeoutMs) => {
    await renderWithVoice(engineOptions);
    await startMode('Practice');
    await advanceTime(timeoutMs);
    expect(screen.getByText(FALLBACK_TOAST)).toBeOnTheScreen();
    await advanceTime(2400);
    expect(screen.getByRole('button', { name: 'Object' })).toBeEnabled();
  },
);

test('a single voice takes a different pitch for each role', async () => {
  const { speechEngine } = await renderWithVoice({ voiceCount: 1 });
  await startMode('Practice');
  await advanceTime(4000);
  expect(speechEngine.utterances.map(({ voice, pitch }) => `${voice} ${pitch}`)).toEqual([
    'voice-1 0.7',
    'voice-1 1.3',
    'voice-1 1',
  ]);
});

test('a voice list that arrives late enables the toggle', async () => {
  await renderApp({ speechEngine: createFakeSpeechEngine({ voiceListDelayMs: 4000 }) });
  await advanceTime(2000);
  expect(screen.getByRole('switch', { name: 'Read aloud' })).toBeDisabled();
  await advanceTime(2500);
  expect(screen.getByRole('switch', { name: 'Read aloud' })).toBeEnabled();
});

test('Pause stops speech, a late callback is ignored, and Resume repeats the line', async () => {
  const { speechEngine } = await renderWithVoice();
  await startMode('Practice');
  await advanceTime(2500);
  await pressControl('Pause');
  expect(speechEngine.stopCount).toBe(1);
  await advanceTime(1000);
  await pressControl('Resume');
  await advanceTime(1000);
  expect(screen.queryByText(/^Decision line/)).toBeNull();
  expect(speechEngine.utterances.slice(1).map(({ text }) => text)).toEqual([
    'I was at work.',
    'I was at work.',
  ]);
});

test('Listen only runs to the end with no touch, and records nothing', async () => {
  const services = await renderWithVoice({ utteranceMs: 100 });
  await pressControl('Listen only', 'switch');
  await startMode('Practice');
  const countExplanations = () =>
    services.speechEngine.utterances.filter(({ text }) => text.includes('Explanation of')).length;
  await advanceTime(8200);
  expect(countExplanations()).toBe(0);
  await advanceTime(40000);
  expect(countExplanations()).toBe(5);
  expect(screen.getByText(/No attempts were recorded/)).toBeOnTheScreen();
  expect([listStoredAttempts(services), services.storage.values.has('rounds.v1')]).toEqual([
    [],
    false,
  ]);
});

test('Settings stores the voice of a role, and previews it at the chosen rate', async () => {
  const { speechEngine, storage } = await renderWithVoice();
  await pressControl('Settings', 'tab');
  await pressControl('Increase speech rate');
  await pressControl('The Court, Automatic');
  await pressControl('Voice 5, en-US', 'radio');
  expect(speechEngine.utterances).toMatchObject([{ voice: 'voice-5', rate: 1.1 }]);
  expect(JSON.parse(storage.values.get('settings.v1')).voiceBySpeaker).toEqual({
    Court: 'voice-5',
  });
});
