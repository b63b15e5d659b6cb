import { useEffect, useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Message';
import { RequestProblem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { accountsCopy as copy } from '@/constants/copy/accounts';
import { common } from '@/constants/copy/common';
import type { Institution } from '@/rules/wire';
import { linkInstitution, listInstitutions } from '@/store/actions/online';
import { useAppDispatch } from '@/store/hooks';
import { useRequest } from '@/utils/useRequest';

export function Institutions({ onLinked }: { onLinked: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const request = useRequest();
  const { run } = request;
  const [institutions, setInstitutions] = useState<Institution[]>();
  useEffect(() => run(() => dispatch(listInstitutions()).then(setInstitutions)), [dispatch, run]);
  return (
    <>
      {institutions?.length === 0 && <Text color="textMuted">{copy.noInstitutions}</Text>}
      {institutions?.map(({ id, name, demo }) => (
        <ListRow
          key={id}
          icon="Landmark"
          label={name}
          note={demo ? common.demo : undefined}
          onPress={() => run(() => dispatch(linkInstitution(id)).then(onLinked))}
        />
      ))}
      {request.isBusy && <Spinner />}
      <RequestProblem request={request} />
      {institutions?.some(({ demo }) => demo) && (
        <Text variant="caption" color="textMuted">
          {copy.demoNote}
        </Text>
      )}
    </>
  );
}
