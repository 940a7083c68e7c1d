import { formatSpokenText } from '../domain/spokenText';
import { selectUsableVoices } from '../domain/voices';

const VOICE_LIST_TIMEOUT_MS = 1500;
const START_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_CHARACTER = 140;

/** Wraps `engine`, which has expo-speech's interface, so that every call ends in bounded time. */
export const createSpeechService = (engine) => {
  const stopEngine = async () => {
    try {
      await engine.stop();
    } catch {
      // A missing engine has nothing to stop.
    }
  };

  /** Calls `onVoices` with the usable voices. After a timeout it gets none, then any late list. */
  const requestVoices = async (onVoices) => {
    const timer = setTimeout(() => onVoices([]), VOICE_LIST_TIMEOUT_MS);
    const voices = await engine
      .getAvailableVoicesAsync()
      .then(selectUsableVoices)
      .catch(() => []);
    clearTimeout(timer);
    onVoices(voices);
  };

  /** Calls exactly one of `onDone` and `onError`, unless the returned function cancels it first. */
  const speakText = (text, { voiceId, pitch, rate, onDone, onError }) => {
    const spokenText = formatSpokenText(text);
    let isSettled = false;
    let watchdog;

    const settleUtterance = (...callbacks) => {
      if (isSettled) return;
      isSettled = true;
      clearTimeout(watchdog);
      callbacks.forEach((callback) => callback?.());
    };
    const failUtterance = () => settleUtterance(stopEngine, onError);
    const restartWatchdog = (timeoutMs) => {
      clearTimeout(watchdog);
      if (!isSettled) watchdog = setTimeout(failUtterance, timeoutMs);
    };

    restartWatchdog(START_TIMEOUT_MS);
    try {
      engine.speak(spokenText, {
        voice: voiceId,
        language: 'en',
        // Android keeps the previous pitch and rate, so both are always passed.
        pitch,
        rate,
        onStart: () =>
          restartWatchdog(START_TIMEOUT_MS + (spokenText.length * TIMEOUT_MS_PER_CHARACTER) / rate),
        onDone: () => settleUtterance(onDone),
        onStopped: failUtterance,
        onError: failUtterance,
      });
    } catch {
      failUtterance();
    }
    return () => settleUtterance(stopEngine);
  };

  return { requestVoices, speakText };
};
