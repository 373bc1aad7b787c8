// A yes-or-no question that any code can ask and await.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Asked extends Question {
  answer: (confirmed: boolean) => void;
}

const useQuestion = create<{ asked: Asked | null }>(() => ({ asked: null }));
const decline = () => useQuestion.getState().asked?.answer(false);

/** Resolves to false when the dialog is dismissed, or when another question takes its place. */
export function confirm(question: Question): Promise<boolean> {
  decline();

  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState({ asked: null });
      resolve(confirmed);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  // A member's question must not outlast their session, and show over the welcome screen.
  useEffect(() => decline, []);
  if (!asked) return null;

  const { title, body, confirmLabel, cancelLabel, danger, answer } = asked;
  return (
    <Dialog open title={title} body={body} onClose={() => answer(false)}>
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => answer(false)}
      />
    </Dialog>
  );
}
