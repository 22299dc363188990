import { useEffect, useState } from 'react';

import { classifyFailure, type DatabaseFailure } from '../database/failures';
import type { Stores } from '../features/stores';
import type { Services } from '../services/types';
import { startApp } from './startApp';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; stores: Stores }
  | { status: 'failed'; failure: DatabaseFailure; isRetrying: boolean };

interface Startup {
  state: StartupState;
  retry(): void;
  /** Archives the database file and starts with an empty one. */
  startAfresh(): void;
}

export function useStartup(services: Services): Startup {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attempt, setAttempt] = useState({ shouldArchive: false });

  useEffect(() => {
    function showFailure(failure: DatabaseFailure): void {
      setState({ status: 'failed', failure, isRetrying: false });
    }

    async function runAttempt(): Promise<void> {
      if (attempt.shouldArchive) {
        await services.database.archive();
      }
      const stores = await startApp(services, () => showFailure('corrupt'));
      setState({ status: 'ready', stores });
    }

    runAttempt().catch((error: unknown) => showFailure(classifyFailure(error)));
  }, [attempt, services]);

  function startAttempt(shouldArchive: boolean): void {
    if (state.status === 'failed' && !state.isRetrying) {
      setState({ ...state, isRetrying: true });
      setAttempt({ shouldArchive });
    }
  }

  return { state, retry: () => startAttempt(false), startAfresh: () => startAttempt(true) };
}
