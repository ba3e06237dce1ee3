import type { DocumentPicker } from '../../src/infrastructure/pickers/documentPicker';
import { chooseFiles, toLocalFile } from './chooseFiles';

const filters = { pdf: '.pdf', images: 'image/*' };

export const browserDocumentPicker: DocumentPicker = {
  async pick(types) {
    const [file] = await chooseFiles(
      types.map(type => filters[type]).join(),
      false,
    );
    return file
      ? { outcome: 'picked', file: toLocalFile(file, file.name) }
      : { outcome: 'cancelled' };
  },
};
