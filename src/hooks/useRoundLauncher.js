import { useNavigation } from './useScreenContext';

/** Returns a function that awaits a `start…` action's result and then opens the Courtroom. */
export const useRoundLauncher = (navigationMethod = 'navigate') => {
  const navigation = useNavigation();
  return async (startResult) => {
    if (await startResult) navigation[navigationMethod]('Courtroom');
  };
};
