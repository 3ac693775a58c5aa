import type { PickedFile } from '@abt/engine';
import { pickedBlob, type TransferSetup } from '../stand-ins/transfer';

const pickFile = () =>
  new Promise<PickedFile | null>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? pickedBlob(file.name, file) : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

function download(file: File) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

export const transferSetup: TransferSetup = { pickFile, onShare: download };
