import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { Text } from '@/components/ui/Text';
import { importCopy as copy } from '@/constants/copy/imports';
import { removeImport } from '@/store/actions/removeImport';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { PastImport } from '@/store/selectors/imports';
import { selectToday } from '@/store/selectors/records';
import { momentText, spanText } from '@/utils/format/dates';
import { showToast } from '@/utils/toast';
import { useRequest } from '@/utils/useRequest';

export function PastImportCard({ id, importedAt, count, span }: PastImport): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const request = useRequest();
  const [isAsking, setIsAsking] = useState(false);
  const remove = (): Promise<unknown> =>
    dispatch(removeImport(id)).then(() => showToast(copy.removed));
  return (
    <Card testID="past-import">
      <Row spread wrap>
        <Column gap={0} style={styles.words}>
          <Text variant="strong">{copy.pastCount(count)}</Text>
          <Text variant="caption" color="textMuted">
            {spanText(span, today)}
          </Text>
          <Text variant="caption" color="textMuted">
            {copy.importedAt(momentText(importedAt, today))}
          </Text>
        </Column>
        <Button
          kind="danger"
          label={copy.remove}
          isBusy={request.isBusy}
          onPress={() => setIsAsking(true)}
        />
      </Row>
      {request.problem && <Notice text={copy.notRemoved} />}
      {isAsking && (
        <Question
          title={copy.removeTitle}
          body={copy.removeBody(count)}
          confirm={copy.remove}
          onConfirm={() => request.run(remove)}
          onClosed={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
