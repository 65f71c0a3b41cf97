import { useEffect, useState } from 'react';
import type { OpenedCsv } from '../../actions/transfer/import-csv';
import type { CheckedBackup } from '../../actions/transfer/restore';
import type { ImportPlan } from '../../domain/import/plan';
import type { Question } from '../../domain/import/questions';
import { provided } from '../../ui/provided';

interface Handover<Value> {
  give: (value: Value) => void;
  /** The screen then holds the only reference, so the file leaves memory when it closes. */
  useTaken: () => Value;
}

/** Passes an opened file to the next screen. Route parameters have to be small, plain data. */
function createHandover<Value>(): Handover<Value> {
  let waiting: Value | null = null;
  const give = (value: Value | null): void => void (waiting = value);
  return {
    give,
    useTaken() {
      const [value] = useState(waiting);
      useEffect(() => give(null), []);
      return provided(value);
    },
  };
}

export const openedCsv = createHandover<{ file: OpenedCsv; preview: ImportPlan | Question }>();
export const openedBackup = createHandover<CheckedBackup>();
