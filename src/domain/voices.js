import { sortBy } from '../utils/collections';

// Ordered by how often each speaker is heard, so that the frequent ones get the distinct voices.
const SPEAKERS = ['Q', 'A', 'Court', 'Counsel', 'Witness'];
// Indexed by the number of earlier speakers that share the voice.
const PITCHES = [1, 1.3, 0.7, 0.85, 1.5];
// iOS lists its novelty and low-fidelity voices beside the natural ones.
const NOVELTY_VOICE_ID = /speech\.synthesis\.voice|eloquence/;

const isOfflineEnglish = ({ language, identifier, localService }) =>
  /^en(?![a-z])/i.test(language) && localService !== false && !identifier.endsWith('-network');

/** Returns `{ id, name, language }` for the engine's offline English voices, the best first. */
export const selectUsableVoices = (engineVoices) => {
  const voicesById = new Map(
    engineVoices
      .filter(isOfflineEnglish)
      .map(({ identifier: id, name, language }) => [id, { id, name, language }]),
  );
  return sortBy(
    voicesById.values(),
    ({ id }) => NOVELTY_VOICE_ID.test(id),
    ({ language }) => !/^en[-_]us$/i.test(language),
  );
};

/** Maps each speaker to `{ voiceId, pitch }`. A chosen voice that is not installed is ignored. */
export const assignVoices = (voices, voiceBySpeaker) => {
  const installedIds = voices.map((voice) => voice.id);
  const chosenIds = Object.values(voiceBySpeaker);
  const unchosenIds = installedIds.filter((id) => !chosenIds.includes(id));
  const automaticIds = unchosenIds.length > 0 ? unchosenIds : installedIds;
  const assignments = {};
  let automaticCount = 0;
  for (const speaker of SPEAKERS) {
    const voiceId = installedIds.includes(voiceBySpeaker[speaker])
      ? voiceBySpeaker[speaker]
      : automaticIds[automaticCount++ % automaticIds.length];
    const shareCount = Object.values(assignments).filter(
      (other) => other.voiceId === voiceId,
    ).length;
    assignments[speaker] = { voiceId, pitch: PITCHES[shareCount] };
  }
  return assignments;
};
