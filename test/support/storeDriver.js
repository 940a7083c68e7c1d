import { createMemoryStorage } from '../../dev/memoryStorage';
import { getItemScenario } from '../../src/domain/transcript';
import { createAppStore } from '../../src/store/createAppStore';
import { createTestServices } from './testServices';

/** Launches the store without any screen. `app.state` is always the current state. */
export const launchApp = async (overrides) => {
  const services = createTestServices(overrides);
  const store = createAppStore(services);
  await store.getState().loadContent();
  await store.getState().flushWrites();
  return {
    services,
    store,
    storage: services.storage,
    clock: services.clock,
    get state() {
      return store.getState();
    },
  };
};

export const getStorageEntries = (app) => Object.fromEntries(app.storage.values);

/** Launches again on a fault-free copy of what `app` has stored. */
export const relaunchApp = async (app, overrides) => {
  await app.state.flushWrites();
  return launchApp({
    storage: createMemoryStorage({ entries: getStorageEntries(app) }),
    clock: app.clock,
    ...overrides,
  });
};

export const startRound = (app, setup) => {
  app.state.updateSetup({ roundLength: 5, ...setup });
  return app.state.startSetupRound();
};

const getCurrentScenario = ({ state }) =>
  getItemScenario(state.bank, state.playerRound, state.player.itemIndex);

export const revealItem = (app) => {
  if (app.state.player.isPaused) throw new Error('Cannot reveal an item: isPaused=true');
  while (['revealing', 'reading'].includes(app.state.player.phase)) app.state.finishLine();
};

export const objectOnGround = (app, groundId) => {
  app.state.raiseObjection();
  app.state.submitGround(groundId);
};

export const answerItem = (app, isCorrect = true) => {
  revealItem(app);
  const { correctGround, targetGround } = getCurrentScenario(app);
  if ((correctGround !== null) === isCorrect) objectOnGround(app, targetGround);
  else app.state.withholdObjection();
  app.state.dismissRuling();
};

export const finishRound = (app, isCorrect) => {
  while (app.state.player.phase !== 'finished') answerItem(app, isCorrect);
  app.state.closePlayer(true);
};

export const completeDocket = async (app) => {
  await app.state.startDocket();
  finishRound(app);
};

export const exportText = async (app) => {
  await app.state.exportProgress();
  return app.services.files.exportFile.mock.lastCall[1];
};

/** Imports `text`, answers each dialog with `isConfirmed`, and returns the dialogs' messages. */
export const importText = async (
  app,
  text,
  { isConfirmed = true, byteCount = text.length } = {},
) => {
  const messages = [];
  app.services.files.pickFile.mockResolvedValueOnce({ byteCount, readText: async () => text });
  const unsubscribe = app.store.subscribe(({ dialog }) => {
    if (!dialog) return;
    messages.push(dialog.message);
    dialog.closeDialog(isConfirmed);
  });
  await app.state.importProgress();
  unsubscribe();
  return messages;
};

/** Returns everything that a user would call their progress. */
export const getProgress = ({
  state: { rounds, attempts, groundStats, settings, docketState },
}) => ({
  rounds,
  attempts,
  groundStats,
  settings,
  completedDays: docketState.completedDays,
});
