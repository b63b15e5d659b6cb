import { useContext, useEffect } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';
import { RevealContext } from './Scroller';

/** A keyboard makes its `Scroller` shorter, and iOS would leave the focused field below the edge. */
export function FieldInSight(): null {
  const reveal = useContext(RevealContext);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (field) reveal(field as View);
    });
    return () => subscription.remove();
  }, [reveal]);
  return null;
}
