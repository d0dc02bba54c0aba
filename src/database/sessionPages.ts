import type { HistoryFilter } from '../domain/history';
import type { Session } from '../domain/session';
import { selectSessions } from './sessions';
import type { SqlConnection } from './sqlConnection';

export const PAGE_SIZE = 30;

const FILTER_CONDITIONS: Record<HistoryFilter, string> = {
  all: 'TRUE',
  formalTest: "kind = 'formalTest'",
  run: "kind = 'run'",
  beepRhythm: "kind = 'beepRhythm'",
  estimate: 'eligible = 1',
};

export interface SessionPages {
  filter: HistoryFilter;
  /** The `userData` revision at which `sessions` was read. */
  revision: number;
  /** Newest first. */
  sessions: Session[];
  hasMore: boolean;
}

interface PageRequest extends Pick<SessionPages, 'filter' | 'revision'> {
  rowCount: number;
}

type PageReader = (connection: SqlConnection, request: PageRequest) => Promise<SessionPages>;

/** Returns at most `limit` sessions that sort after `cursor`, newest first. */
function listSessionsAfter(
  connection: SqlConnection,
  filter: HistoryFilter,
  cursor: Session | undefined,
  limit: number,
): Promise<Session[]> {
  return selectSessions(
    connection,
    `WHERE ${FILTER_CONDITIONS[filter]} AND (started_at, id) < (?, ?)
     ORDER BY started_at DESC, id DESC LIMIT ?`,
    [cursor?.startedAt ?? Number.MAX_SAFE_INTEGER, cursor?.id ?? '', limit],
  );
}

/**
 * Returns a reader of the newest `rowCount` sessions. While `filter` and `revision` stay the same,
 * it reads only the rows that follow those of its previous call.
 */
export function createPageReader(): PageReader {
  let pages: SessionPages | null = null;
  return async (connection, { filter, revision, rowCount }) => {
    const isCurrent = pages?.filter === filter && pages.revision === revision;
    const loaded = pages && isCurrent ? pages.sessions.slice(0, rowCount) : [];
    const missingCount = rowCount - loaded.length;
    // The extra row shows whether another page follows.
    const rows = await listSessionsAfter(connection, filter, loaded.at(-1), missingCount + 1);
    const sessions = [...loaded, ...rows.slice(0, missingCount)];
    pages = { filter, revision, sessions, hasMore: rows.length > missingCount };
    return pages;
  };
}
