/** A page cannot open the browser's permission settings. */
export const canOpenSystemSettings: boolean = false;

export function openSystemSettings(): void {}
