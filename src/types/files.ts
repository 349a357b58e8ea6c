export interface Download {
  url: string;
  authorization: string;
  timeout?: number;
  /** The file's name on the phone, with its extension. */
  name: string;
  mimeType: string;
}

export interface DownloadReply {
  status: number;
  /** The body of a refusal. */
  data?: string;
}

export interface FileSaver {
  /** Hands the person the file if the answer is 200, and saves nothing otherwise. */
  save(download: Download): Promise<DownloadReply>;
}
