import { createContext, use } from 'react';
import type { SessionEdit } from '../../domain/sessions/edit-blocks';
import type { SetEntry } from '../../domain/sessions/types';
import { provided } from '../../ui/provided';
import type { EditedSession } from './edited-session';

/** What differs between the active session, which stores each change, and a past one's draft. */
export interface SessionCommands {
  /** Resolves to whether the change was made. */
  edit: (edit: SessionEdit) => Promise<boolean>;
  /** Resolves to the reason, when the set cannot be ticked. */
  toggleSet: (set: SetEntry) => Promise<string | undefined>;
  /** Only a live workout has the hold timer. */
  timeHold?: (blockId: string) => unknown;
}

/** The weight field that the tools above the keyboard work on. */
export interface WeightFocus {
  step: (steps: number) => void;
  copyToLaterSets: () => void;
  /** Only an exercise that moves the body can be assisted. */
  flipSign: (() => void) | null;
}

/** It never changes, so that it makes no row render. */
export interface Editor extends SessionCommands {
  source: EditedSession;
  openSetMenu: (setId: string) => void;
  openBlockMenu: (blockId: string) => void;
  focusWeight: (focus: WeightFocus | null) => void;
}

export const EditorContext = createContext<Editor | null>(null);

export const useEditor = (): Editor => provided(use(EditorContext));
