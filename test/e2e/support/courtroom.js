import { expect } from '@playwright/test';
import { createStorageEntries } from '../../../dev/sampleHistory';
import { createRoundRecord } from '../../../src/domain/records';
import { createRound } from '../../../src/domain/round';
import {
  bank,
  configureRound,
  getButton,
  getHeading,
  seedStorage,
  tapButton,
  waitUntilLoaded,
} from './app';

export const getRuling = (page) => page.getByRole('dialog', { name: 'Ruling' });

export const getTranscript = (page) => page.getByRole('log').getByTestId('transcript');

export const findScenario = (fields) =>
  bank.scenarios.find((scenario) =>
    Object.entries(fields).every(([name, value]) => scenario[name] === value),
  );

/** Opens Train with a stored, unanswered round of exactly `scenarios`. */
export const seedRoundOf = async (page, mode, scenarios) => {
  const round = createRound({
    id: 'seeded',
    mode,
    itemIds: scenarios.map(({ id }) => id),
    startedAtMs: Date.now(),
  });
  await seedStorage(page, {
    ...createStorageEntries(),
    'rounds.v1': JSON.stringify(createRoundRecord(round)),
  });
  await page.goto('/');
  await waitUntilLoaded(page);
};

export const openRoundOf = async (page, mode, scenarios) => {
  await seedRoundOf(page, mode, scenarios);
  await tapButton(page, 'Resume');
};

export const readOpenScenarios = async (page) => {
  await expect(getTranscript(page)).toBeVisible();
  const { itemIds, cursor } = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('rounds.v1')),
  );
  return itemIds.slice(cursor).map((id) => bank.scenariosById.get(id));
};

/** Taps the transcript until the decision line is shown. */
export const revealItem = async (page) => {
  while (await getButton(page, /^(Object|Respond)$/).isDisabled())
    await getTranscript(page).dispatchEvent('click');
};

export const pickGround = (page, groundId) =>
  tapButton(page.getByRole('dialog'), bank.groundsById.get(groundId).shortName);

/** Objects on `groundId`, or withholds if it is null. */
export const answerItem = async (page, groundId) => {
  await revealItem(page);
  await tapButton(page, groundId ? 'Object' : 'No objection');
  if (groundId) await pickGround(page, groundId);
};

export const playItems = async (
  page,
  scenarios,
  getGroundId = (scenario) => scenario.correctGround,
) => {
  for (const [index, scenario] of scenarios.entries()) {
    await answerItem(page, getGroundId(scenario, index));
    await tapButton(page, 'Next');
  }
};

/** Plays the rest of the open round, and returns its scenarios. */
export const finishRound = async (page, getGroundId) => {
  const scenarios = await readOpenScenarios(page);
  await playItems(page, scenarios, getGroundId);
  await expect(getHeading(page, 'Round Summary')).toBeVisible();
  return scenarios;
};

export const endRound = async (page) => {
  await tapButton(page, 'Pause');
  await tapButton(page, 'End round');
};

export const openHearingList = async (page) => {
  await configureRound(page, { mode: 'Live hearing' });
  await tapButton(page, 'Choose a hearing');
};

export const openHearing = async (page, hearing) => {
  await openHearingList(page);
  await page.getByRole('button', { name: hearing.title }).click();
};
