import { DOCKET_SIZE } from '../constants/modes';
import { getLocalDay, getNextMidnightMs, MS_PER_MINUTE } from '../domain/calendar';
import { addDocket, findDocket } from '../domain/docket';
import { selectDocketItemIds } from '../domain/docketBuilder';

export const createDocketSlice = ({ set, get, clock, random }) => {
  const buildDocketIfMissing = () => {
    const { bank, rounds, attempts, groundStats, docketState, today, commitState } = get();
    // An update of the app can retire one of today's items.
    const isUsable = (ids) => ids?.length > 0 && ids.every((id) => bank.scenariosById.has(id));
    if (isUsable(findDocket(docketState, today)?.scenarioIds)) return;
    // If the stored docket was unreadable, today's round still holds its items.
    const playedIds = rounds.findLast(({ docketDay }) => docketDay === today)?.itemIds;
    const scenarioIds =
      playedIds?.length === DOCKET_SIZE && isUsable(playedIds)
        ? playedIds
        : selectDocketItemIds({ bank, attempts, groundStats, today, random });
    commitState({ docketState: addDocket(docketState, { day: today, scenarioIds }) });
  };

  return {
    today: null,
    timeZone: null,
    minutesUntilMidnight: null,

    /** Turns the day over if needed. Returns the milliseconds until the next whole minute. */
    refreshToday: () => {
      const nowMs = clock.getNowMs();
      const timeZone = clock.getTimeZone();
      const minutesUntilMidnight = Math.ceil(
        (getNextMidnightMs(nowMs, timeZone) - nowMs) / MS_PER_MINUTE,
      );
      set({ today: getLocalDay(nowMs, timeZone), timeZone, minutesUntilMidnight });
      if (get().bank) buildDocketIfMissing();
      return MS_PER_MINUTE - (nowMs % MS_PER_MINUTE);
    },
  };
};
