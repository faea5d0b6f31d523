export interface Network {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
