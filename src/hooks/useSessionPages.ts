import { useCallback, useState } from 'react';

import { createPageReader, PAGE_SIZE, type SessionPages } from '../database/sessionPages';
import type { SqlConnection } from '../database/sqlConnection';
import type { HistoryFilter } from '../domain/history';
import { useAppStore } from './useAppStore';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

interface SessionPagesControls {
  filter: HistoryFilter;
  query: QueryResult<SessionPages>;
  /** Changes the filter and returns to the first page. */
  selectFilter(filter: HistoryFilter): void;
  loadNextPage(): void;
}

/** Returns the sessions of the selected filter, newest first and one page at a time. */
export function useSessionPages(): SessionPagesControls {
  const revision = useAppStore('userData', (state) => state.revision);
  const [readPages] = useState(createPageReader);
  const [request, setRequest] = useState({ filter: 'all' as HistoryFilter, rowCount: PAGE_SIZE });
  const query = useDatabaseQuery(
    useCallback(
      (connection: SqlConnection) => readPages(connection, { ...request, revision }),
      [readPages, request, revision],
    ),
  );
  return {
    filter: request.filter,
    query,
    selectFilter: (filter) => setRequest({ filter, rowCount: PAGE_SIZE }),
    loadNextPage() {
      if (query.status !== 'ready') return;
      const { filter, sessions, hasMore } = query.data;
      if (hasMore && filter === request.filter) {
        setRequest({ filter, rowCount: sessions.length + PAGE_SIZE });
      }
    },
  };
}
