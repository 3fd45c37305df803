import { useEffect } from 'react';
import { showErrorToast } from '../../components/toast';
import { useStorageError } from '../../queries/outbox';

/** Tells the user when a background write to the phone's storage fails. Mount it once while signed in. */
export function StorageErrorNotice(): null {
  const error = useStorageError();
  useEffect(() => {
    if (error) {
      showErrorToast(error);
    }
  }, [error]);
  return null;
}
