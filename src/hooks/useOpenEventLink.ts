import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { selectResponseId, selectTokens } from '@/store/selectors';
import type { EventLink } from '@/utils/eventLinks';

/** Opens a link on top of Home, so that Back leads there. Null is a link with a malformed slug. */
export function useOpenEventLink(): (link: EventLink | null) => void {
  const navigation = useNavigation();
  const store = useAppStore();

  return useCallback(
    (link) => {
      const route = link ? selectLinkRoute(store.getState(), link) : { name: 'NotFound' };
      navigation.dispatch(CommonActions.reset({ index: 1, routes: [{ name: 'Tabs' }, route] }));
    },
    [navigation, store],
  );
}

function selectLinkRoute(state: RootState, link: EventLink): { name: string; params: object } {
  const { slug, tokens } = link;
  const storedTokens = Object.values(selectTokens(state, slug));
  if (Object.values(tokens).some((token) => !storedTokens.includes(token))) {
    return { name: 'ImportIdentity', params: link };
  }
  return { name: selectResponseId(state, slug) ? 'Event' : 'Respond', params: { slug } };
}
