import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { useServices } from './useServices.js';

/**
 * Runs `query(repository)` when the screen gains focus, and after every write while it has focus.
 * Covered screens therefore do no work during a weld. The last result stays until the next one arrives.
 *
 * @param {(repository: object) => Promise<*>} query Must keep its identity between renders.
 * @returns {{ status: 'loading' | 'ready' | 'failed', data: *, isStale: boolean, reload: () => void }}
 *   `isStale` is true while the result is that of a previous `query`.
 */
export function useRepositoryQuery(query) {
  const { repository } = useServices();
  const isFocused = useIsFocused();
  const [result, setResult] = useState({ status: 'loading', data: null, query });
  const [reloadCount, reload] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (!isFocused) return undefined;
    let latestRun = null;

    function runQuery() {
      const run = query(repository);
      latestRun = run;
      run.then(
        (data) => run === latestRun && setResult({ status: 'ready', data, query }),
        () => run === latestRun && setResult({ status: 'failed', data: null, query }),
      );
    }

    runQuery();
    const unsubscribe = repository.subscribe(runQuery);
    return () => {
      latestRun = null;
      unsubscribe();
    };
  }, [isFocused, query, reloadCount, repository]);

  return { status: result.status, data: result.data, isStale: result.query !== query, reload };
}
