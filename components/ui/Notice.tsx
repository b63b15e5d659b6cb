import { createContext, useContext, type ReactElement } from 'react';
import { common } from '@/constants/copy/common';
import { CORNERS, SPACE } from '@/constants/theme';
import { themed } from '@/utils/theme';
import type { Request } from '@/utils/useRequest';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  text: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ text, action }: Props): ReactElement {
  return (
    <Column gap={SPACE.tight} role="alert" style={useStyles().notice}>
      <Row>
        <Icon name="CircleAlert" color="warning" />
        <Column grow>
          <Text variant="caption" color="warning">
            {text}
          </Text>
        </Column>
      </Row>
      {action && <Button kind="secondary" {...action} />}
    </Column>
  );
}

interface ProblemProps {
  request: Request;
  /** In place of Retry, for work that has to be confirmed again or could be taken for another. */
  action?: Props['action'];
}

export function RequestProblem({
  request: { problem, retry },
  action = retry && { label: common.retry, onPress: retry },
}: ProblemProps): ReactElement | null {
  return problem ? <Notice text={problem} action={action} /> : null;
}

/** A warning that every screen and sheet shows, since a sheet would cover a toast. */
export const StandingWarningContext = createContext<string | undefined>(undefined);

export function StandingWarning(): ReactElement | null {
  const text = useContext(StandingWarningContext);
  return text ? <Notice text={text} /> : null;
}

const useStyles = themed((colors) => ({
  notice: {
    padding: SPACE.gap,
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
  },
}));
