import { Tokenizer } from 'htmlparser2';
import { REFUSALS, Refused } from '../messages';
import type { TableRow } from '../table/types';
import { addRow, countLineBreaks } from './rows';

type Fields = Partial<Record<string, string>>;

const TRANSACTION = /^STMTTRNP?$/;
const LIST_END = /^(?:BANKTRANLISTP?|INVBANKTRAN|OFX)$/;
/** The format cuts a name off here, and many banks then repeat it whole in the memo. */
const SHORTEST_CUT_NAME = 22;

/** An OFX file becomes a table with these headings, so that one set of rules reads every format. */
const COLUMNS: Record<string, (fields: Fields) => string | undefined> = {
  'Transaction date': ({ DTUSER, DTTRAN }) => DTUSER ?? DTTRAN,
  'Posted date': ({ DTPOSTED }) => DTPOSTED?.replace(/^(\d{8}).+/, '$1'),
  Amount: ({ TRNAMT }) => TRNAMT?.replace(/^[+-]?\d+[.,]\d{3}$/, '$&0'),
  // Under ORIGCURRENCY, the amount has already been converted to the account's currency.
  Currency: ({ CURSYM, CURDEF, ORIGCURRENCY }) => (ORIGCURRENCY === undefined && CURSYM) || CURDEF,
  Payee: ({ EXTDNAME, NAME = '', MEMO }) =>
    EXTDNAME || (NAME.length >= SHORTEST_CUT_NAME && MEMO?.startsWith(NAME) ? MEMO : NAME),
  Memo: ({ MEMO }) => MEMO,
  Type: ({ TRNTYPE }) => TRNTYPE,
  Category: ({ SIC }) => (Number(SIC) > 0 ? SIC : ''),
  Status: ({ STMTTRNP, TRNTYPE }) =>
    STMTTRNP !== undefined || TRNTYPE === 'HOLD' ? 'Pending' : 'Posted',
};

export function isOfx(text: string): boolean {
  return /^\s*OFXHEADER|<OFX[\s>]/i.test(text.slice(0, 4000));
}

/** Tags one by one with the text that follows. Older files never close the ones that hold a value. */
function forEachTag(text: string, visit: (tag: string, value: string, at: number) => void): void {
  let [tag, value, at] = ['', '', 0];
  const begin = (name: string, start: number): void => {
    visit(tag, value.trim(), at);
    [tag, value, at] = [name.toUpperCase(), '', start];
  };
  const ignore = (): void => undefined;
  const tokenizer = new Tokenizer(
    { xmlMode: true },
    {
      onopentagname: (start, end) => begin(text.slice(start, end), start),
      onclosetag: (start, end) => begin(`/${text.slice(start, end)}`, start),
      ontext: (start, end) => (value += text.slice(start, end)),
      oncdata: (start, end, offset) => (value += text.slice(start, end - offset)),
      ontextentity: (code) => (value += String.fromCodePoint(code)),
      onend: () => begin('', text.length),
      onattribdata: ignore,
      onattribentity: ignore,
      onattribend: ignore,
      onattribname: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onopentagend: ignore,
      onprocessinginstruction: ignore,
      onselfclosingtag: ignore,
    },
  );
  tokenizer.write(text);
  tokenizer.end();
}

export function ofxRows(text: string): TableRow[] {
  const rows: TableRow[] = [{ line: 1, cells: Object.keys(COLUMNS) }];
  const readers = Object.values(COLUMNS);
  let open: Fields | undefined;
  let [currency, line, counted] = ['', 1, 0];

  forEachTag(text, (tag, value, at) => {
    const name = tag.replace('/', '');
    if (open && (TRANSACTION.test(name) || LIST_END.test(name))) {
      const fields = open;
      addRow(
        rows,
        line,
        readers.map((read) => read(fields) ?? ''),
      );
      open = undefined;
    }
    if (tag === 'CURDEF') currency = value;
    if (TRANSACTION.test(tag)) {
      line += countLineBreaks(text.slice(counted, at));
      counted = at;
      open = { CURDEF: currency };
    }
    if (open) open[tag] ??= value;
  });
  if (open) throw new Refused(REFUSALS.damaged);
  return rows;
}
