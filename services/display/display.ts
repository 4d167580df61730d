export interface Display {
  /** Lowers the brightness until `restoreBrightness`. Calls take effect in order. */
  dim(): Promise<void>;
  restoreBrightness(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
