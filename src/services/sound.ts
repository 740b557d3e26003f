import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { AppActivity, Feedback } from './types';

type SoundName = 'click' | 'success' | 'error';

/** The bundled asset id or URL of each sound. */
type SoundSources = Record<SoundName, number | string>;

async function loadAudio(sources: SoundSources) {
  // `ambient` obeys the silent switch and mixes with other apps' audio.
  // Without `iosMode`, the library passes a nil mode to AVAudioSession.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'ambient',
    iosMode: 'default',
  });
  const context = new AudioContext();
  const [click, success, error] = await Promise.all([
    context.decodeAudioData(sources.click),
    context.decodeAudioData(sources.success),
    context.decodeAudioData(sources.error),
  ]);
  return { context, buffers: { click, success, error } };
}

/** Sound is optional, so a failure to load or play it is not reported. */
function ignoreFailure() {}

/** Decodes `sources` once. Each playback has its own source node, so sounds overlap. */
export function createSound(
  sources: SoundSources,
  appActivity: AppActivity,
): Feedback {
  const audioPromise = loadAudio(sources);
  audioPromise.catch(ignoreFailure);

  async function playSound(name: SoundName) {
    const { context, buffers } = await audioPromise;
    // The context is suspended at first, after inactivity and after an interruption.
    if (context.state !== 'running') {
      await context.resume();
    }
    const sourceNode = context.createBufferSource();
    sourceNode.buffer = buffers[name];
    sourceNode.connect(context.destination);
    sourceNode.start();
  }

  // A running context renders silence continuously, in Android's background too.
  async function suspendAudio() {
    const { context } = await audioPromise;
    await context.suspend();
  }

  appActivity.subscribe(() => {
    if (!appActivity.isActive()) {
      suspendAudio().catch(ignoreFailure);
    }
  });

  return {
    playClick: () => playSound('click').catch(ignoreFailure),
    playSuccess: () => playSound('success').catch(ignoreFailure),
    playError: () => playSound('error').catch(ignoreFailure),
  };
}
