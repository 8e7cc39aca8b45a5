/** Why a value is not a valid panel. */
export type PanelDefect =
  | { kind: 'newerVersion' }
  | { kind: 'invalidField'; path: readonly PropertyKey[] }
  | { kind: 'slotOutOfRange'; slot: number; slotCount: number }
  | { kind: 'slotOverlap'; slot: number }
  | { kind: 'duplicateId' };

/** `message` names the invalid field or slot. `defect` lets a caller word the same cause for the user. */
export class InvalidPanelError extends Error {
  readonly defect: PanelDefect;

  constructor(message: string, defect: PanelDefect) {
    super(message);
    this.defect = defect;
  }
}
