/** Read in pieces, since it can be larger than the phone's memory. */
export interface PickedFile {
  name: string;
  size: number;
  /** Returns fewer bytes only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'text/csv' | 'application/zip';
  chunks: readonly Uint8Array[];
}

export interface Files {
  /** Null if the user picks nothing. */
  pick: () => Promise<PickedFile | null>;
  /** Resolves when the share sheet closes. Neither phone tells whether the file was saved. */
  share: (file: OutgoingFile) => Promise<void>;
  /** Deletes the copy of a picked file that was never closed. It can take gigabytes. */
  removePicked: () => Promise<void>;
  /** Deletes the temporary copies of picked and shared files. */
  removeCopies: () => Promise<void>;
}

export interface TransferPorts {
  files: Files;
}
