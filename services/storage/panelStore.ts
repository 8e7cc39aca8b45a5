/**
 * Holds the JSON text of each panel. Every method throws on failure.
 * The methods are synchronous, so two saves never overlap and a save completes before the app is suspended.
 */
export interface PanelStore {
  /** Returns the ids of the stored panels. */
  list(): string[];
  read(panelId: string): string;
  write(panelId: string, text: string): void;
  /** Does nothing if `panelId` is not stored. */
  remove(panelId: string): void;
}
