/** A resized JPEG without metadata. It exists only in memory. */
export interface PickedPhoto {
  bytes: Uint8Array;
  /** A data URI of bytes. */
  previewUri: string;
}

export interface PhotoPicker {
  /** Opens the system's photo picker. Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Resolves, once, to the photo that was picked after Android destroyed the activity. */
  takePendingPhoto(): Promise<PickedPhoto | null>;
}
