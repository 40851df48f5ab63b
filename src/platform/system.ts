import {AppState, Linking} from 'react-native';
import type {LinkOpener, Visibility} from '@/shared/services';

export const links: LinkOpener = {
  // No `canOpenURL` first: it says no to every scheme that the app has not declared.
  open: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};

export const visibility: Visibility = {
  // "inactive" counts as in front: iOS says it under a permission prompt or Control Centre.
  subscribe(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
