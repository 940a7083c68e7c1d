import { assignVoices } from '../domain/voices';
import { createSpeechService } from '../services/speechService';

const FALLBACK_MESSAGE = 'Speech is not available, so the record is shown as text.';

export const createSpeechSlice = ({ set, get, speechEngine, device }) => {
  const speechService = createSpeechService(speechEngine);

  const receiveVoices = (voices) => {
    set({ voices });
    if (get().narrationStatus !== 'starting') return;
    if (voices.length > 0) set({ narrationStatus: 'on' });
    else get().fallBackToText();
  };

  return {
    // Null until the engine has answered or timed out.
    voices: null,
    // off | starting | on, for the round in the player.
    narrationStatus: 'off',
    hasScreenReader: false,

    /** Asks again while none is known, because an engine's list can be empty at first. */
    refreshVoices: () => {
      if (!get().voices?.length)
        speechService.requestVoices((voices) =>
          receiveVoices(voices.length > 0 ? voices : (get().voices ?? [])),
        );
    },

    prepareNarration: (isVoiceOn) => {
      const voiceStatus = get().voices?.length ? 'on' : 'starting';
      set({ narrationStatus: isVoiceOn ? voiceStatus : 'off' });
      if (isVoiceOn) get().refreshVoices();
      device.detectScreenReader().then((hasScreenReader) => set({ hasScreenReader }));
    },

    fallBackToText: () => {
      set({ narrationStatus: 'off' });
      get().showToast(FALLBACK_MESSAGE);
    },

    /** Speaks `text` in the voice of `speaker`, and returns the function that cancels it. */
    speakLine: (speaker, text, callbacks) => {
      const { voices, settings } = get();
      const voice = assignVoices(voices, settings.voiceBySpeaker)[speaker];
      return speechService.speakText(text, { ...voice, rate: settings.speechRate, ...callbacks });
    },
  };
};
