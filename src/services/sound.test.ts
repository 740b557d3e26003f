import {
  AudioBufferSourceNode,
  AudioContext,
  AudioManager,
} from 'react-native-audio-api';

import { createSound } from './sound';

// The library's mock lacks `setAudioSessionOptions`.
jest.mock('react-native-audio-api', () => ({
  ...require('react-native-audio-api/mock'),
  AudioManager: { setAudioSessionOptions: jest.fn() },
}));

const SOURCES = { click: 1, success: 2, error: 3 };

let decodeSpy;
let startSpy;

beforeEach(() => {
  decodeSpy = jest
    .spyOn(AudioContext.prototype, 'decodeAudioData')
    .mockImplementation(async source => ({ source }));
  startSpy = jest.spyOn(AudioBufferSourceNode.prototype, 'start');
});

afterEach(() => jest.restoreAllMocks());

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function loadSound() {
  const appActivity = { isActive: jest.fn(() => true), subscribe: jest.fn() };
  const sound = createSound(SOURCES, appActivity);
  await flushPromises();

  async function deactivateApp() {
    const [listener] = appActivity.subscribe.mock.lastCall;
    appActivity.isActive.mockReturnValue(false);
    listener();
    await flushPromises();
  }

  return { sound, context: decodeSpy.mock.contexts[0], deactivateApp };
}

async function getPlayedSources() {
  await flushPromises();
  return startSpy.mock.contexts.map(node => node.buffer.source);
}

test.each([
  ['playClick', SOURCES.click],
  ['playSuccess', SOURCES.success],
  ['playError', SOURCES.error],
])('%s plays its own file', async (methodName, expectedSource) => {
  const { sound } = await loadSound();

  sound[methodName]();

  expect(await getPlayedSources()).toEqual([expectedSource]);
});

test('each file is decoded once', async () => {
  const { sound } = await loadSound();

  sound.playClick();
  sound.playClick();
  await flushPromises();

  expect(decodeSpy.mock.calls).toEqual([[1], [2], [3]]);
});

test('simultaneous clicks play on separate source nodes', async () => {
  const { sound } = await loadSound();

  sound.playClick();
  sound.playClick();
  await flushPromises();

  expect(new Set(startSpy.mock.contexts).size).toBe(2);
});

test('the iOS audio session is ambient', async () => {
  await loadSound();

  expect(AudioManager.setAudioSessionOptions).toHaveBeenLastCalledWith({
    iosCategory: 'ambient',
    iosMode: 'default',
  });
});

test('the context is suspended when the app becomes inactive', async () => {
  const { context, deactivateApp } = await loadSound();

  await deactivateApp();

  expect(context.state).toBe('suspended');
});

test('playback resumes a suspended context', async () => {
  const { sound, context } = await loadSound();
  await context.suspend();

  sound.playClick();
  await flushPromises();

  expect(context.state).toBe('running');
});

test('a sound during an interruption is dropped, and the next one plays', async () => {
  const { sound, context } = await loadSound();
  await context.suspend();
  jest.spyOn(context, 'resume').mockRejectedValueOnce(new Error('Interrupted'));

  sound.playError();
  await flushPromises();
  sound.playClick();

  expect(await getPlayedSources()).toEqual([SOURCES.click]);
});

test('playback is silent after a decoding failure', async () => {
  decodeSpy.mockRejectedValue(new Error('Invalid WAV header'));
  const { sound } = await loadSound();

  sound.playClick();

  expect(await getPlayedSources()).toEqual([]);
});
