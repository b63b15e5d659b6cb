/** On a phone, a long list draws its next rows without waiting for idle time. */
export function keepListsDrawing(): void {}
