import type { RefCallback } from 'react';
import type { View } from 'react-native';

/** A ref for a view whose drags are the app's alone. Only a browser needs telling. */
export const claimTouches: RefCallback<View> = () => undefined;
