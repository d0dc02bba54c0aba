import { speak, type SpeechOptions } from 'expo-speech';

import { createSpeechService } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

function startSpeaking(): { speaking: Promise<void>; options: SpeechOptions | undefined } {
  const speaking = createSpeechService().speak('Nivel 2', 'es', 0.5);
  return { speaking, options: jest.mocked(speak).mock.lastCall?.[1] };
}

it("speaks in the app's language and at its volume", () => {
  startSpeaking();

  expect(speak).toHaveBeenLastCalledWith(
    'Nivel 2',
    expect.objectContaining({ language: 'es', volume: 0.5 }),
  );
});

it("shares the app's iOS audio session, so that it cannot interrupt the beeps", () => {
  expect(startSpeaking().options?.useApplicationAudioSession).not.toBe(false);
});

it.each(['onDone', 'onStopped'] as const)('resolves on %s', async (callbackName) => {
  const { speaking, options } = startSpeaking();

  options[callbackName]();

  await expect(speaking).resolves.toBeUndefined();
});

it('rejects with the error of the speech engine', async () => {
  const { speaking, options } = startSpeaking();

  options.onError(new Error('No voice'));

  await expect(speaking).rejects.toThrow('No voice');
});
