import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { common } from '@/constants/copy/common';
import { FATE_COPY, importCopy as copy } from '@/constants/copy/imports';
import { canBeTakenIn, type Fate, type PlacedRow } from '@/rules/imports/statementRows';
import type { Proposal } from '@/store/actions/importStatement';
import { Paged } from './Paged';
import { RowLine } from './RowLine';

interface Props {
  fate: Fate;
  proposal: Proposal;
  onClosed: (takenIn: ReadonlySet<number>) => void;
}

/** The rows that share a fate. Money out that was not read as a purchase can be taken in. */
export function RowsSheet({ fate, proposal, onClosed }: Props): ReactElement {
  const [takenIn, setTakenIn] = useState(proposal.takenIn);
  const rows = proposal.rowsBy.get(fate) ?? [];
  const waiting = rows.filter((row) => canBeTakenIn(row) && !takenIn.has(row.index));
  function toggle(toggled: readonly PlacedRow[]): void {
    const next = new Set(takenIn);
    for (const { index } of toggled) if (!next.delete(index)) next.add(index);
    setTakenIn(next);
  }
  return (
    <Sheet
      title={FATE_COPY[fate].name}
      subtitle={FATE_COPY[fate].why}
      onClosed={() => onClosed(takenIn)}
      action={(close) => <Button kind="plain" label={common.done} onPress={() => close()} />}
    >
      {() => (
        <>
          <Paged items={rows}>
            {(row) => (
              <Column key={row.index} gap={6} role="group" aria-label={row.bankText}>
                <RowLine row={row} />
                {canBeTakenIn(row) && (
                  <Row>
                    <Chip
                      label={copy.takeIn}
                      isChosen={takenIn.has(row.index)}
                      onPress={() => toggle([row])}
                    />
                  </Row>
                )}
              </Column>
            )}
          </Paged>
          {waiting.length > 1 && (
            <Button kind="secondary" label={copy.takeAllIn} onPress={() => toggle(waiting)} />
          )}
        </>
      )}
    </Sheet>
  );
}
