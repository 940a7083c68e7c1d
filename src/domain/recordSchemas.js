import * as v from 'valibot';
import { SPEAKER_LABELS } from '../constants/labels';
import { DOCKET_SIZE, MODES } from '../constants/modes';
import {
  DEFAULT_SETTINGS,
  HEARING_PACES,
  REVEAL_MS_RANGE,
  SPEECH_RATE_RANGE,
} from '../constants/settings';
import { formatIsoDate, parseIsoDate } from './calendar';
import { ANSWERS } from './grading';
import { ROUND_STATUSES } from './round';

// Schemas of the readable records of format 1, which backups and the small storage keys share.
export const MAX_FREE_TEXT_LENGTH = 200;
const MAX_ITEM_COUNT = 500;

const Id = v.pipe(v.string(), v.regex(/^\S{1,80}$/));
const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const Timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => Number.isFinite(Date.parse(text))),
);
const IsoDate = v.pipe(
  v.string(),
  v.check(
    (text) => Number.isInteger(parseIsoDate(text)) && formatIsoDate(parseIsoDate(text)) === text,
  ),
);

const allowNull = (schema) => v.nullish(schema, null);
const createRangeSchema = ({ minimum, maximum }) =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));

export const SettingsSchema = v.object({
  voiceOn: v.optional(v.boolean(), DEFAULT_SETTINGS.voiceOn),
  speechRate: v.optional(createRangeSchema(SPEECH_RATE_RANGE), DEFAULT_SETTINGS.speechRate),
  voiceBySpeaker: v.optional(v.record(v.picklist(Object.keys(SPEAKER_LABELS)), v.string()), {}),
  revealMs: v.optional(createRangeSchema(REVEAL_MS_RANGE), DEFAULT_SETTINGS.revealMs),
  hearingPace: v.optional(v.picklist(Object.keys(HEARING_PACES)), DEFAULT_SETTINGS.hearingPace),
  disclaimerAcceptedAt: v.nullable(Timestamp),
});

export const RoundSchema = v.object({
  id: Id,
  mode: v.picklist(Object.keys(MODES)),
  startedAt: Timestamp,
  endedAt: v.nullable(Timestamp),
  status: v.picklist(ROUND_STATUSES),
  itemIds: v.pipe(v.array(Id), v.minLength(1), v.maxLength(MAX_ITEM_COUNT)),
  cursor: Count,
  voiceOn: v.boolean(),
  docketDate: allowNull(IsoDate),
  hearingId: allowNull(Id),
  strayObjections: v.optional(
    v.pipe(
      v.array(v.object({ itemIndex: Count, lineIndex: Count, groundGiven: Id })),
      v.maxLength(MAX_ITEM_COUNT),
    ),
    [],
  ),
});

export const AttemptSchema = v.object({
  roundId: Id,
  scenarioId: Id,
  targetGround: Id,
  scenarioVersion: Count,
  answer: v.picklist(ANSWERS),
  groundGiven: v.nullable(Id),
  freeText: v.nullable(v.pipe(v.string(), v.maxLength(MAX_FREE_TEXT_LENGTH))),
  responseId: allowNull(Id),
  correct: v.boolean(),
  responseMs: v.nullable(Count),
  answeredAt: Timestamp,
  localDate: IsoDate,
});

const DocketItemIds = v.pipe(v.array(Id), v.maxLength(DOCKET_SIZE));

export const DocketSchema = v.object({
  date: v.nullable(IsoDate),
  scenarioIds: DocketItemIds,
  completedDates: v.array(IsoDate),
  earlierDockets: v.optional(v.array(v.object({ date: IsoDate, scenarioIds: DocketItemIds })), []),
});
