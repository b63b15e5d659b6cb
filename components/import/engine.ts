import { openStatement } from '@/rules/statements/open';
import { readStatement } from '@/rules/statements/read';
import { confirmImport, proposeImport } from '@/store/actions/importStatement';
import { Preview } from './Preview';
import { Result } from './Result';

export interface Engine {
  openStatement: typeof openStatement;
  readStatement: typeof readStatement;
  proposeImport: typeof proposeImport;
  confirmImport: typeof confirmImport;
  Preview: typeof Preview;
  Result: typeof Result;
}

/** All that is needed once a file is picked. A module runs when first used, so none does until then. */
export function engine(): Engine {
  return { openStatement, readStatement, proposeImport, confirmImport, Preview, Result };
}
