import type { Linking } from 'react-native';
import type { EventSource } from '../../../services/EventSource';

export function createDeepLinkEvents(
  linking: Pick<typeof Linking, 'addEventListener' | 'getInitialURL'>,
): EventSource<string> {
  let hasEmittedLaunchUrl = false;
  return {
    subscribe(listener) {
      let isSubscribed = true;
      const subscription = linking.addEventListener('url', event => listener(event.url));
      void linking.getInitialURL().then(launchUrl => {
        if (launchUrl && isSubscribed && !hasEmittedLaunchUrl) {
          hasEmittedLaunchUrl = true;
          listener(launchUrl);
        }
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
