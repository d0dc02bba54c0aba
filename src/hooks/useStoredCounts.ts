import { countStoredRecords, type StoredCounts } from '../database/userRecords';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

export function useStoredCounts(): QueryResult<StoredCounts> {
  return useDatabaseQuery(countStoredRecords);
}
