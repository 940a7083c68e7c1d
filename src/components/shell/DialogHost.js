import { useAppStore } from '../../hooks/useAppStore';
import ButtonPair from '../common/ButtonPair';
import Dialog from '../common/Dialog';
import ProgressBar from '../common/ProgressBar';

/** Shows the store's running transfer, or else its dialog. */
const DialogHost = () => {
  const dialog = useAppStore((state) => state.dialog);
  const transfer = useAppStore((state) => state.transfer);
  if (transfer) {
    return (
      <Dialog key="transfer" title={transfer.title}>
        <ProgressBar label={transfer.title} ratio={transfer.fraction} />
      </Dialog>
    );
  }
  if (!dialog) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    closeDialog,
  } = dialog;
  const cancelDialog = () => closeDialog(false);
  return (
    <Dialog key={title} title={title} message={message} onDismiss={cancelDialog}>
      <ButtonPair
        secondary={confirmLabel && { title: cancelLabel, onPress: cancelDialog }}
        primary={{
          title: confirmLabel ?? 'OK',
          variant: isDestructive ? 'destructive' : 'primary',
          onPress: () => closeDialog(true),
        }}
      />
    </Dialog>
  );
};

export default DialogHost;
