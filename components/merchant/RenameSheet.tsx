import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet, type CloseSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { merchantCopy as copy } from '@/constants/copy/merchants';
import { merchant } from '@/rules/fields';
import { renameMerchant, restoreMerchantName } from '@/store/actions/merchants';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectFormerNames } from '@/store/selectors/merchants';
import { useForm } from '@/utils/useForm';

const SCHEMA = object({ name: merchant });

interface Props {
  id: string;
  name: string;
  onClosed: () => void;
}

export function RenameSheet({ id, name, onClosed }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [former] = useState(() => selectFormerNames(store.getState(), id));
  const [initial] = useState({ name });
  const form = useForm(initial, SCHEMA);
  const save = (close: CloseSheet): void =>
    form.submit((values) => {
      if (values.name.trim() !== name) dispatch(renameMerchant({ id, name }, values.name.trim()));
      close();
    });
  return (
    <Sheet
      title={copy.rename}
      onClosed={onClosed}
      action={(close) => <Button label={common.save} onPress={() => save(close)} />}
    >
      {(close) => (
        <>
          <Field
            label={copy.name}
            autoCapitalize="words"
            autoCorrect={false}
            selectTextOnFocus
            onSubmitEditing={() => save(close)}
            {...form.bind('name')}
          />
          <Text variant="caption" color="textMuted">
            {copy.renameNote}
          </Text>
          {former.map(({ ownKey, ownName }) => (
            <Button
              key={ownKey}
              kind="secondary"
              label={copy.restore(ownName)}
              onPress={() => {
                dispatch(restoreMerchantName(ownKey));
                close();
              }}
            />
          ))}
        </>
      )}
    </Sheet>
  );
}
