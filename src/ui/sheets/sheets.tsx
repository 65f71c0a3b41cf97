import { createContext, use, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { provided } from '../provided';
import { MenuItems, type MenuEntries } from './menu-items';
import { Question, type QuestionProps } from './question';

interface Sheet {
  title: string;
  detail?: string;
  /** It is drawn above the navigator, so it gets the screen's data and callbacks as props. */
  render: (close: () => void) => ReactNode;
  /** For a form: it asks before it is dismissed with something typed in it. */
  holdsInput?: boolean;
  /** The content has its own way out, so the heading needs no Close button. */
  bare?: boolean;
  onClose?: () => void;
}

export interface OpenSheet extends Sheet {
  key: number;
  close: () => void;
  /** Closing by Back, by the Close button or by a tap beside it. */
  dismiss: () => void;
  onTyping: () => void;
}

type Heading = Pick<Sheet, 'title' | 'detail'>;
type Asked<Answer> = Heading & Omit<QuestionProps<Answer>, 'onAnswer'>;

interface Answerable<Answer> extends Omit<Sheet, 'render' | 'onClose'> {
  render: (answer: (answer: Answer | null) => void) => ReactNode;
}

export interface Sheets {
  stack: StoreApi<OpenSheet[]>;
  open: (sheet: Sheet) => void;
  menu: (menu: Heading & { items: MenuEntries }) => void;
  /** Resolves to the answer, or to null when the question is dismissed. */
  ask: <const Answer>(question: Asked<Answer>) => Promise<Answer | null>;
  /** The same for a small form. */
  form: <Answer>(sheet: Answerable<Answer>) => Promise<Answer | null>;
  /** Asks before something is lost. The message names what goes. */
  confirm: (question: Omit<Asked<true>, 'answers'> & { confirmLabel: string }) => Promise<boolean>;
}

export const DISCARD_CHANGES = {
  title: 'Discard changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
};

export function createSheets(): Sheets {
  const stack = createStore<OpenSheet[]>(() => []);
  let opened = 0;

  function open(sheet: Sheet): void {
    // On a phone, tapping a button leaves the field beside it focused.
    Keyboard.dismiss();
    const key = ++opened;
    const close = (): void => {
      stack.setState((sheets) => sheets.filter((other) => other.key !== key), true);
      sheet.onClose?.();
    };
    let typedIn = false;
    const dismiss = (): void => {
      if (sheet.holdsInput && typedIn)
        void confirm(DISCARD_CHANGES).then((sure) => sure && close());
      else close();
    };
    const onTyping = (): void => void (typedIn = true);
    stack.setState((sheets) => [...sheets, { ...sheet, key, close, dismiss, onTyping }], true);
  }

  function answered<Answer>({ render, ...sheet }: Answerable<Answer>): Promise<Answer | null> {
    return new Promise((resolve) =>
      open({
        ...sheet,
        onClose: () => resolve(null),
        render: (close) =>
          render((answer) => {
            resolve(answer);
            close();
          }),
      }),
    );
  }

  const ask: Sheets['ask'] = ({ title, detail, ...question }) =>
    answered({
      title,
      detail,
      bare: true,
      render: (answer) => <Question {...question} onAnswer={answer} />,
    });

  const confirm: Sheets['confirm'] = async ({ confirmLabel: label, ...question }) =>
    (await ask({ ...question, answers: [{ label, value: true, kind: 'danger' }] })) ?? false;

  return {
    stack,
    open,
    ask,
    form: (sheet) => answered({ holdsInput: true, ...sheet }),
    menu: ({ items, ...heading }) =>
      open({ ...heading, render: (close) => <MenuItems items={items} close={close} /> }),
    confirm,
  };
}

export const SheetsContext = createContext<Sheets | null>(null);

/** Menus, questions and small forms, which all rise from the bottom, within a thumb's reach. */
export function useSheets(): Sheets {
  return provided(use(SheetsContext));
}
