export interface PngImage {
  /** Includes the extension. */
  fileName: string;
  base64: string;
}

export interface Sharing {
  /** Opens the system share sheet. Also resolves if the user dismisses it. */
  shareImage(image: PngImage): Promise<void>;
  /** Saves `image` to the device. Resolves to false if the user cancels. */
  saveImage(image: PngImage): Promise<boolean>;
}
