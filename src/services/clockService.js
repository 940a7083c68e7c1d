import { Info } from 'luxon';

export const clockService = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  /** Hermes keeps the launch time zone in Date, so the current zone is resolved through Intl. */
  getTimeZone: () => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return Info.isValidIANAZone(timeZone) ? timeZone : 'system';
  },
};
