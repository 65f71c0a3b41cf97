import { createContext, use, useSyncExternalStore } from 'react';
import type { SessionEdit } from '../../domain/sessions/edit-blocks';
import type { Session, SetEntry } from '../../domain/sessions/types';
import { provided } from '../../ui/provided';

/** The session being edited. Each part of the screen follows it by itself, so that few have to render. */
export interface EditedSession {
  getState: () => Session;
  subscribe: (onChange: () => void) => () => void;
}

export const useSession = ({ subscribe, getState }: EditedSession): Session =>
  useSyncExternalStore(subscribe, getState);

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
  openSetMenu: (setId: string) => void;
  openBlockMenu: (blockId: string) => void;
  focusWeight: (focus: WeightFocus | null) => void;
}

export const EditorContext = createContext<Editor | null>(null);

export const useEditor = (): Editor => provided(use(EditorContext));
