import type { SpeechService } from '../../src/services/speech';

export interface FakeSpeech extends SpeechService {
  spokenTexts: string[];
}

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    async speak(text) {
      spokenTexts.push(text);
    },
  };
}
