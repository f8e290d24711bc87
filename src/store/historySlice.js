import { insertRecord } from '../domain/history';

export function createHistorySlice({ setState }) {
  return {
    history: [],

    deleteRecord(recordId) {
      setState(({ history }) => ({ history: history.filter(({ id }) => id !== recordId) }));
    },

    restoreRecord(record) {
      setState(({ history }) => ({ history: insertRecord(history, record) }));
    },

    clearHistory() {
      setState({ history: [] });
    },
  };
}
