import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { RequestProblem } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { Text } from '@/components/ui/Text';
import { strandedCopy as copy } from '@/constants/copy/stranded';
import type { KeptCopy } from '@/services/session/stored';
import { exportCopy } from '@/store/actions/export';
import { useAppDispatch, useSessionKeeper } from '@/store/hooks';
import { useRequest } from '@/utils/useRequest';

/** Explains a copy that the server has no account for, and offers to export or remove it. */
export function StrandedCopy({ kept }: { kept: KeptCopy }): ReactElement {
  const dispatch = useAppDispatch();
  const keeper = useSessionKeeper();
  const exporting = useRequest();
  const removing = useRequest();
  const [isAsking, setIsAsking] = useState(false);
  const ask = (): void => setIsAsking(true);
  return (
    <>
      <Text color="textMuted">{copy.body(kept.email)}</Text>
      <Button
        label={copy.export}
        isBusy={exporting.isBusy}
        onPress={() => exporting.run(() => dispatch(exportCopy(kept)))}
      />
      <RequestProblem request={exporting} />
      <Button kind="danger" label={copy.remove} onPress={ask} />
      <RequestProblem request={removing} action={{ label: copy.removeAgain, onPress: ask }} />
      {isAsking && (
        <Question
          {...copy.question}
          onConfirm={() => removing.run(() => keeper.removeCopy(kept))}
          onClosed={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
