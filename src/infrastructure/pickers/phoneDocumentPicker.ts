import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from './documentPicker';

/** A second tap while the picker is opening is no failure. */
const harmless: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

export const phoneDocumentPicker: DocumentPicker = {
  async pick(wanted) {
    try {
      const [{ uri, name, type, size }] = await pick({
        type: wanted.map(one => types[one]),
      });
      // The picked address may be a cloud provider's, and stops working before a retry needs it.
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
      });
      return copy.status === 'success'
        ? {
            outcome: 'picked',
            file: {
              uri: copy.localUri,
              name: name ?? 'file',
              type: type ?? 'application/octet-stream',
              sizeBytes: size ?? 0,
            },
          }
        : { outcome: 'failed' };
    } catch (error) {
      return {
        outcome:
          isErrorWithCode(error) && harmless.includes(error.code)
            ? 'cancelled'
            : 'failed',
      };
    }
  },
};
