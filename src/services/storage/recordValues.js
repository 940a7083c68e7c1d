import { createGroundStatRecords } from '../../domain/groundStatRecords';
import { createDocketRecord, createRoundRecord } from '../../domain/records';
import { STORAGE_KEYS } from './storageKeys';

/** The keys beside the log, by the name of the state field whose change rewrites them. */
export const RECORD_VALUES = {
  settings: { key: STORAGE_KEYS.settings, getValue: ({ settings }) => settings },
  docketState: {
    key: STORAGE_KEYS.docket,
    getValue: ({ docketState, rounds }) => createDocketRecord(docketState, rounds),
  },
  openRound: {
    key: STORAGE_KEYS.openRound,
    getValue: ({ openRound }) => openRound && createRoundRecord(openRound),
  },
  groundStats: {
    key: STORAGE_KEYS.groundStats,
    getValue: ({ groundStats }) => createGroundStatRecords(groundStats),
  },
};
