import type { Role } from './roles';

export interface TableRow {
  line: number;
  /** Trimmed. At least one is filled. */
  cells: string[];
  /** Why its cells cannot be trusted. */
  fault?: string;
  /** It stands under a title such as "Pending transactions". */
  isPending?: boolean;
}

export interface Column {
  index: number;
  /** Empty when there is none. */
  heading: string;
  role: Role | undefined;
  holds: 'nothing' | 'dates' | 'times' | 'figures' | 'currencies' | 'text';
  /** Some of its filled cells, from all over the table. */
  sample: string[];
  /** The share of transactions that fill it. */
  filled: number;
}

export interface Table {
  columns: Column[];
  /** The transactions, and the lines that should have been. */
  rows: TableRow[];
  /** The lines above the header. */
  titles: TableRow[];
  transactionCount: number;
  /** That format says which sign is money out. */
  isOfx?: boolean;
}

export function cellOf(row: TableRow, column: Column | undefined): string {
  return (column && row.cells[column.index]) ?? '';
}
