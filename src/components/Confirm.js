import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** @typedef {{ title: string, text: string, yes: string, no?: string, isDangerous?: boolean }} Question */

const ConfirmContext = createContext(async (/** @type {Question} */ _question) => false);

/** `await confirm({ title, text, yes })` is true if the person agreed. Not for use over a sheet. */
export const useConfirm = () => useContext(ConfirmContext);

/** @param {{ children: React.ReactNode }} props */
export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(/** @type {Question | null} */ (null));
  const [isOpen, setIsOpen] = useState(false);
  const resolve = useRef((/** @type {boolean} */ _answer) => {});

  const confirm = useCallback((/** @type {Question} */ asked) => {
    setQuestion(asked);
    setIsOpen(true);
    return new Promise((resolveAnswer) => (resolve.current = resolveAnswer));
  }, []);

  const answer = (/** @type {boolean} */ agreed) => () => {
    setIsOpen(false);
    resolve.current(agreed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Sheet title={question.title} isOpen={isOpen} onClose={answer(false)}>
          <Text>{question.text}</Text>
          <Button
            label={question.yes}
            kind={question.isDangerous ? 'danger' : 'primary'}
            onPress={answer(true)}
          />
          <Button label={question.no ?? 'Not now'} kind="quiet" onPress={answer(false)} />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
