import type { LocalFile } from '../../src/infrastructure/files/localFiles';

/** Opens the browser's file dialog. Cancelling gives no files. */
export const chooseFiles = (accept: string, multiple: boolean) =>
  new Promise<File[]>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...input.files!]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const toLocalFile = (blob: Blob, name: string): LocalFile => ({
  uri: URL.createObjectURL(blob),
  name,
  type: blob.type,
  sizeBytes: blob.size,
});
