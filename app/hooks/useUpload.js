import { api } from '../services/api';
import { choosePicture } from '../services/pictures';
import { toastError } from '../stores/overlays';
import { useFieldAction } from './useFieldAction';

function upload(picture) {
  const form = new FormData();
  form.append('file', picture);
  return api.upload(form);
}

/** `pick()` resolves to the uploaded picture's address, or to null when there is none. */
export function useUpload() {
  const { mutateAsync, isPending } = useFieldAction(upload);

  async function pick() {
    const picture = await choosePicture().catch(toastError);
    const uploaded = picture && (await mutateAsync(picture).catch(() => null));
    return uploaded?.url ?? null;
  }

  return { pick, busy: isPending };
}
