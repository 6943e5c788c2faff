/** Holds one secret text on the device. */
export interface SecretStorage {
  read(): Promise<string | null>;
  /** A `value` of `null` removes the secret. */
  write(value: string | null): Promise<void>;
  /** Calls `listener` when another tab writes. */
  onExternalChange(listener: () => void): void;
}
