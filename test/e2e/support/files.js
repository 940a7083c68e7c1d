import { tapButton } from './app';

/** Taps the visible Export control, and returns the path of the downloaded file. */
export const downloadBackup = async (page) => {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, /^Export/)]);
  return download.path();
};

export const chooseImportFile = async (page, file) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, /^Import progress/),
  ]);
  await chooser.setFiles(file);
};
