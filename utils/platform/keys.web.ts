import type { KeyActions } from './keys';

export function listenForKeys(actions: KeyActions): () => void {
  const onKeyDown = (event: KeyboardEvent): void => {
    const action = actions[event.key.toLowerCase()];
    const isUndoShortcut = event.key === 'z' && !event.altKey;
    const isBrowserShortcut = (event.altKey || event.ctrlKey || event.metaKey) && !isUndoShortcut;
    // A held key would run through the whole deck.
    if (!action || event.repeat || isBrowserShortcut) return;
    event.preventDefault();
    action();
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
