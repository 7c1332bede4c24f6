export interface IdGenerator {
  /** Returns a random id that is unique across devices. */
  createId(): string;
}
