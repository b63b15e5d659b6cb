import type { ReactElement } from 'react';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { MerchantFields } from '@/rules/merchants/identity';
import type { StatementRow } from '@/rules/statements/types';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { dateText } from '@/utils/format/dates';
import { priceText } from '@/utils/format/prices';

/** A file's row: as the purchase it will be if given its merchant, and otherwise in the bank's words. */
export function RowLine({
  row,
  merchant,
}: {
  row: StatementRow;
  merchant?: MerchantFields;
}): ReactElement {
  const today = useAppSelector(selectToday);
  return (
    <Row gap={SPACE.gap} accessible testID="import-row">
      {merchant && <CategoryTile category={merchant.category} />}
      <Column gap={0} grow>
        <Text variant="strong" numberOfLines={merchant && 2}>
          {merchant?.merchant ?? row.bankText}
        </Text>
        <Text variant="caption" color="textMuted">
          {dateText(row.date, today)}
        </Text>
      </Column>
      <Text variant="amount">{priceText({ ...row, amountMinor: Math.abs(row.amountMinor) })}</Text>
    </Row>
  );
}
