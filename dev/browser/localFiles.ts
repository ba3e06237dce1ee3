import type { LocalFiles } from '../../src/infrastructure/files/localFiles';

export const browserLocalFiles: LocalFiles = {
  formPart: async ({ uri }) => (await fetch(uri)).blob(),
  async wipeCache() {},
};
