import { useColorScheme } from 'react-native';
import type { Scheme } from '@/constants/theme';

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}
