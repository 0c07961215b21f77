/** A phone pastes into a field only. */
export function usePastedText(_onPaste: (text: string) => void, _enabled: boolean): void {}
