export interface Lifecycle {
  /** False while the app is in the background, the screen is locked or a call covers it. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
