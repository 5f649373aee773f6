// A write with no form behind it, such as a deletion. A failure is shown, and a second tap is ignored.
import { useMutation } from '@tanstack/react-query';
import { useSession } from '../auth.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { useToast } from '../ui/Toast.jsx';

/** Gives `write(work, onDone)`, where `work` takes the store. */
export function useWrite() {
  const { store } = useSession();
  const { t } = useTexts();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ work }) => work(store),
    onSuccess: (result, { onDone }) => void onDone?.(result),
    onError: () => toast(t('common.writeFailed')),
  });
  return (work, onDone) => isPending || mutate({ work, onDone });
}
