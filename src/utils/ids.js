/** Returns a version 4 UUID. Hermes has no crypto.randomUUID, and these ids are not secrets. */
export const createUuid = (random) =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
