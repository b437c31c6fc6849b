import { useState } from 'react';

import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { describeApiError, logApiFailure } from '@/src/sync/apiRequest';

type RequestState = {
  isBusy: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  /** Does nothing while an earlier request is under way. */
  runRequest: (sendRequest: () => Promise<void>) => Promise<void>;
};

export function useRequest(): RequestState {
  const runAction = useExclusiveAction();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    return runAction(async () => {
      setIsBusy(true);
      setErrorMessage(null);
      try {
        await sendRequest();
      } catch (error) {
        logApiFailure(error);
        setErrorMessage(describeApiError(error));
      }
      setIsBusy(false);
    });
  }

  return { isBusy, errorMessage, setErrorMessage, runRequest };
}
