import { t } from '@lingui/core/macro';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { Keyboard, ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { getColor, getRadius, getSpacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { IconHalo } from './icon-halo';
import { Column } from './layout';
import { Overlay, OverlayHost } from './overlay';

const DialogCard = styled(Column)`
  max-height: 85%;
  margin: ${getSpacing('xl')};
  padding: ${getSpacing('xl')} ${getSpacing('xl')} ${getSpacing('md')};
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
}

type ConfirmAction = (options: DialogOptions) => Promise<boolean>;
type DialogRequest = DialogOptions & { onResult: (isConfirmed: boolean) => void };

const DialogContext = createContext<ConfirmAction | null>(null);

function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = t`Cancel`,
  isDestructive,
  onResult,
}: DialogRequest): ReactElement {
  return (
    <Overlay isVisible placement="center" onRequestClose={() => onResult(false)}>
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
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            onPress={() => onResult(true)}
          />
          <Button label={cancelLabel} variant="text" onPress={() => onResult(false)} />
        </Column>
      </DialogCard>
    </Overlay>
  );
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  // Dialogs that are requested at the same time show one after another.
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const confirmAction = useCallback<ConfirmAction>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const onResult = (isConfirmed: boolean): void => {
        setRequests((openRequests) =>
          openRequests.filter((request) => request.onResult !== onResult),
        );
        resolve(isConfirmed);
      };
      setRequests((openRequests) => [...openRequests, { ...options, onResult }]);
    });
  }, []);

  return (
    <DialogContext value={confirmAction}>
      <OverlayHost>
        {children}
        {requests[0] && <Dialog {...requests[0]} />}
      </OverlayHost>
    </DialogContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): ConfirmAction {
  const confirmAction = useContext(DialogContext);
  if (!confirmAction) throw new Error('useConfirm requires a DialogProvider');
  return confirmAction;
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

export function buildDiscardChangesDialog(): DialogOptions {
  return {
    icon: 'create-outline',
    title: t`Discard your changes?`,
    message: t`What you've entered hasn't been saved.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    isDestructive: true,
  };
}
