import NetInfo from '@react-native-community/netinfo';
import type { EventSource } from '../../../services/EventSource';
import { skipRepeatedValues } from './skipRepeatedValues';

export function createConnectivityEvents(): EventSource<boolean> {
  // The reachability test polls a Google host, which is a privacy leak and fails in China on a working network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const emitChange = skipRepeatedValues(listener);
      // `isConnected` is null when the system cannot tell, and a request is then worth trying.
      return NetInfo.addEventListener(state => emitChange(state.isConnected ?? true));
    },
  };
}
