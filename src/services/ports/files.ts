export interface TextFile {
  /** With its extension, and without path separators. */
  name: string;
  mimeType: string;
  text: string;
}

export interface HtmlReport {
  /** The file's name, without its extension or path separators. */
  baseName: string;
  html: string;
}

export interface PickedFile {
  name: string;
  /** Zero where the system cannot tell before reading. */
  sizeBytes: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  sendText(file: TextFile): Promise<void>;
  /** Makes an A4 PDF for the share sheet on a phone, and prints in a browser. */
  sendPdf(report: HtmlReport): Promise<void>;
  /** Null when the user cancels. */
  pickCsv(): Promise<PickedFile | null>;
}
