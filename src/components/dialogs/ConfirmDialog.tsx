import { MenuDialog, type MenuProps } from './MenuDialog';

type Props = Pick<MenuProps, 'title' | 'emphasis' | 'detail' | 'children'> & {
  cancelLabel: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
};

/** Asks before something is lost. */
export function ConfirmDialog({ cancelLabel, confirmLabel, onCancel, onConfirm, ...words }: Props) {
  return (
    <MenuDialog
      {...words}
      items={[{ label: confirmLabel, danger: true, keepOpen: true, onPress: onConfirm }]}
      closeLabel={cancelLabel}
      onClose={onCancel}
    />
  );
}
