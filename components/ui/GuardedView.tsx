import { createContext, useContext, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { isByTouch, reportTouchesTo } from '@/utils/platform/touches';
import { PressGuard } from '@/utils/pressGuard';

const GuardContext = createContext<PressGuard | undefined>(undefined);

/** The app's outermost view. It sees every touch, so that one guard can judge every press. */
export function GuardedView(props: ViewProps): ReactElement {
  const [guard] = useState(() => new PressGuard());
  return (
    <GuardContext value={guard}>
      <View {...props} {...reportTouchesTo(guard)} />
    </GuardContext>
  );
}

export function usePressGuard(): PressGuard {
  const guard = useContext(GuardContext);
  if (!guard) throw new Error('A control was rendered outside GuardedView.');
  return guard;
}

/** Gives a handler for `onPress` that runs the action unless the press is stray. */
export function useMeantPress(action?: () => void): (event?: GestureResponderEvent) => void {
  const guard = usePressGuard();
  return (event) => {
    if (!isByTouch(event) || guard.admitsPress()) action?.();
  };
}
