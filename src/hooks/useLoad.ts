import { useEffect, useState } from 'react';

interface LoadState<Data> {
  /** The latest loaded value. It is kept while a new `load` runs. */
  data: Data | null;
  hasFailed: boolean;
}

/** Calls `load` whenever its identity changes, and ignores the result of an earlier call. */
export function useLoad<Data>(load: () => Promise<Data>): LoadState<Data> & { retry(): void } {
  const [state, setState] = useState<LoadState<Data>>({ data: null, hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      data => isCurrent && setState({ data, hasFailed: false }),
      () => isCurrent && setState({ data: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, retryCount]);

  return { ...state, retry: () => setRetryCount(retryCount + 1) };
}
