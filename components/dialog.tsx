import { t } from '@lingui/core/macro';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useState,
} from 'react';
import { Keyboard, ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { createStore, useStore } from 'zustand';

import { getColor, getRadius, getSpacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { IconHalo } from './icon-halo';
import { Column } from './layout';
import { Overlay, OverlayHost } from './overlay';
import { useTapBlocker } from './tap-blocker';

const DialogCard = styled(Column)`
  max-height: 85%;
  margin: ${getSpacing('xl')};
  padding: ${getSpacing('xl')} ${getSpacing('xl')} ${getSpacing('md')};
  border: 1px solid ${getColor('border')};
  border-radius: ${getRadius('sheet')};
  background-color: ${getColor('surface')};
`;

export interface DialogOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Makes cancelling the main button. Dismissing the dialog cancels either way. */
  isCancelPrimary?: boolean;
}

type DialogRequest = DialogOptions & { onResult: (isConfirmed: boolean) => void };

/** Dialogs that are requested at the same time show one after another. */
class DialogQueue {
  readonly requests = createStore<DialogRequest[]>(() => []);

  readonly confirmAction = (options: DialogOptions): Promise<boolean> =>
    new Promise((resolve) => {
      const request: DialogRequest = {
        ...options,
        onResult: (isConfirmed) => {
          this.requests.setState((requests) => requests.filter((other) => other !== request), true);
          resolve(isConfirmed);
        },
      };
      Keyboard.dismiss();
      this.requests.setState((requests) => [...requests, request], true);
    });

  readonly cancelDialogs = (): void => {
    for (const request of this.requests.getState()) request.onResult(false);
  };
}

const DialogContext = createContext<DialogQueue | null>(null);

function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = t`Cancel`,
  isDestructive,
  isCancelPrimary = false,
  onResult,
}: DialogRequest): ReactElement {
  const blockTaps = useTapBlocker();

  function closeDialog(isConfirmed: boolean): void {
    blockTaps();
    onResult(isConfirmed);
  }

  return (
    <Overlay isVisible placement="center" onRequestClose={() => closeDialog(false)}>
      <DialogCard $gap="lg" role="alertdialog" aria-label={title} aria-modal>
        <ScrollView bounces={false}>
          <Column>
            <IconHalo icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
            <AppText variant="title" role="heading" isCentered>
              {title}
            </AppText>
            <AppText color="textMuted" isCentered>
              {message}
            </AppText>
          </Column>
        </ScrollView>
        <Column $gap="xs">
          <Button
            label={isCancelPrimary ? cancelLabel : confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            onPress={() => closeDialog(!isCancelPrimary)}
          />
          <Button
            label={isCancelPrimary ? confirmLabel : cancelLabel}
            variant="text"
            onPress={() => closeDialog(isCancelPrimary)}
          />
        </Column>
      </DialogCard>
    </Overlay>
  );
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue] = useState(() => new DialogQueue());
  const [request] = useStore(queue.requests);
  return (
    <DialogContext value={queue}>
      <OverlayHost hostName={useId()} isFocused>
        {children}
        {request && <Dialog {...request} />}
      </OverlayHost>
    </DialogContext>
  );
}

function useDialogQueue(): DialogQueue {
  const queue = useContext(DialogContext);
  if (!queue) throw new Error('useDialogQueue requires a DialogProvider');
  return queue;
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): DialogQueue['confirmAction'] {
  return useDialogQueue().confirmAction;
}

/** Returns a function that answers every open dialog with "Cancel". */
export function useCancelDialogs(): () => void {
  return useDialogQueue().cancelDialogs;
}

/** Returns a function that resolves to whether to discard. It asks only if `hasChanges`. */
export function useConfirmDiscard(): (hasChanges: boolean) => Promise<boolean> {
  const confirmAction = useConfirm();
  return async (hasChanges) => !hasChanges || confirmAction(buildDiscardChangesDialog());
}

export function buildDiscardUnsentDialog(title: string): DialogOptions {
  return {
    icon: 'trash-outline',
    title,
    message: t`It's only on this phone, so it will be gone for good.`,
    confirmLabel: t`Discard`,
    isDestructive: true,
  };
}

export function buildDeleteDialog(title: string): DialogOptions {
  return {
    icon: 'trash-outline',
    title,
    message: t`This can't be undone.`,
    confirmLabel: t`Delete`,
    isDestructive: true,
  };
}

function buildDiscardChangesDialog(): DialogOptions {
  return {
    icon: 'create-outline',
    title: t`Discard your changes?`,
    message: t`What you've entered hasn't been saved.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    isDestructive: true,
  };
}
