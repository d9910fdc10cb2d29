export interface PhotoPicker {
  /** Resolves with an image URI, which may be the user's original, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
}
