import { insertRecord } from '../domain/history';

// Four times the watch's outbox, which bounds how old a redelivered result can be.
const MAX_RECEIVED_ID_COUNT = 200;

export function createHistorySlice({ getState, setState }) {
  return {
    history: [],
    // Kept apart from `history`, so that a redelivery cannot restore a removed entry.
    receivedWatchIds: [],

    receiveWatchRecord(record) {
      const { history, receivedWatchIds } = getState();
      if (receivedWatchIds.includes(record.id)) return;
      setState({
        history: insertRecord(history, record),
        receivedWatchIds: [...receivedWatchIds, record.id].slice(-MAX_RECEIVED_ID_COUNT),
      });
    },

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
