import { useCallback } from 'react';
import type { AppContext } from '../../actions/context';
import { Refusal } from '../../domain/refusal';
import { useSheets, type Sheets } from '../../ui/sheets/sheets';
import { explainFailure } from './explain-failure';
import { useRuntime } from './hooks';

/** Never rejects: a failure has been shown, and the trainee chose not to retry. */
type Run = <Args extends unknown[], Value>(
  action: (app: AppContext, ...args: Args) => Promise<Value>,
  ...args: Args
) => Promise<{ ok: true; value: Value } | { ok: false; value?: undefined }>;

const openQuestions = new WeakMap<Sheets, Promise<boolean>>();

/** Writes that fail together, as a run of keystrokes does, share one question. */
function askToRetry(sheets: Sheets, title: string, error: unknown): Promise<boolean> {
  const question =
    openQuestions.get(sheets) ??
    sheets
      .ask({
        title,
        error: true,
        message: explainFailure(error),
        answers: [{ label: 'Retry', value: true, kind: 'primary' }],
      })
      .then(Boolean)
      .finally(() => openQuestions.delete(sheets));
  openQuestions.set(sheets, question);
  return question;
}

/** How screens call actions. A refusal shows its reason, and any other failure offers Retry. */
export function useRun(failureTitle = 'That was not saved'): Run {
  const app = useRuntime();
  const sheets = useSheets();
  return useCallback<Run>(
    async (action, ...args) => {
      for (;;) {
        try {
          return { ok: true, value: await action(app, ...args) };
        } catch (error) {
          if (error instanceof Refusal) {
            const { message } = error;
            await sheets.ask({
              title: failureTitle,
              error: true,
              message,
              answers: [],
              cancelLabel: 'OK',
            });
            return { ok: false };
          }
          if (!(await askToRetry(sheets, failureTitle, error))) return { ok: false };
        }
      }
    },
    [app, sheets, failureTitle],
  );
}
