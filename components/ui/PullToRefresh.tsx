import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useColors } from '@/utils/theme';
import { RefreshControl } from './RefreshControl';

interface Props extends RefreshControlProps {
  refresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`, which spins until `refresh` is over. */
export function PullToRefresh({ refresh, ...rest }: Props): ReactElement {
  const { accent, surface } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      {...rest}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
