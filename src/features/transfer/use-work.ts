import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { AppContext } from '../../actions/context';
import { createPace } from '../../actions/transfer/pacing';
import type { Pace } from '../../domain/pace';
import { useRun } from '../app-state/use-run';
import { useAppNavigation } from '../navigation/routes';

/** `done` is null until the work has run long enough to be worth a bar. */
export type Progress = StoreApi<{ label: string; done: number | null } | null>;

type Task<Value> = (app: AppContext, pace: Pace) => Promise<Value>;

/** A screen's one piece of long work. The screen cannot be left while it is under way. */
export function useProgress(): Progress {
  const navigation = useAppNavigation();
  const [progress] = useState<Progress>(() => createStore(() => null));
  const working = useStore(progress, (state) => state !== null && state.done !== null);
  usePreventRemove(working, ({ data }) => {
    if (progress.getState() === null) navigation.dispatch(data.action);
  });
  return progress;
}

/** Runs a task with progress. It resolves to undefined after a failure, which has been shown. */
export function useWork(
  progress: Progress,
  words: { doing: string; failed: string },
): <Value>(task: Task<Value>) => Promise<Value | undefined> {
  const run = useRun(words.failed);
  return async (task) => {
    if (progress.getState()) return undefined;
    const report = (done: number | null): void =>
      progress.setState({ label: words.doing, done }, true);
    const { value } = await run((app) => {
      report(null);
      return task(app, createPace(app.services, report)).finally(() =>
        progress.setState(null, true),
      );
    });
    return value;
  };
}
