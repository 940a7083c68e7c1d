import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const MIME_TYPE = 'application/json';
const DOWNLOAD_URL_LIFETIME_MS = 60000;

const downloadFile = async (fileName, text) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: MIME_TYPE }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
};

const shareFile = async (fileName, text) => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.json' });
};

/** Returns `{ byteCount, readText }`, or null if the user cancels. */
const pickFile = async () => {
  // A MIME type filter hides valid backups on some Android phones.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (canceled) return null;
  const file = Platform.OS === 'web' ? assets[0].file : new File(assets[0].uri);
  return { byteCount: file.size, readText: () => file.text() };
};

export const fileService = {
  exportFile: Platform.OS === 'web' ? downloadFile : shareFile,
  pickFile,
};
