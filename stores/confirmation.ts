import { create } from 'zustand';

import { i18n } from '@/locales/i18n';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Confirmation {
  asked: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useConfirmation = create<Confirmation>(() => ({ asked: null }));

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmation.setState({ asked: null });
      resolve(confirmed);
    };
    useConfirmation.setState({ asked: { ...question, answer } });
  });
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.discard'),
    cancelLabel: i18n.t('unsaved.keepEditing'),
    destructive: true,
  });

export const confirmDeletion = (name: string, message: string): Promise<boolean> =>
  confirm({
    title: i18n.t('common.deleteTitle', { name }),
    message,
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
