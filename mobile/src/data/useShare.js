// Makes a file and opens the share sheet. A failure says why, and nothing of hers is touched.
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../deviceParts.js';
import { useTexts } from '../i18n/useTexts.js';
import { useToast } from '../ui/Toast.jsx';

/** `share(work)` runs `work(device.files)`. */
export function useShare() {
  const { t } = useTexts();
  const { files } = useDevice();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (work) => work(files),
    onError: (error) => toast(t('common.shareFailed', { reason: error.message })),
  });
  return { share: mutate, sharing: isPending };
}
