import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 720;

/** On a short screen the cards give up their ornament and their largest type, and nothing else. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
