import { CommonActions, useRoute } from '@react-navigation/native';

import { countDrafts } from '@/data/records/drafts';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';

/**
 * Leaves the steps of a draft that is gone, for the record made from it if there is one.
 * Back then reopens neither the steps nor a list of drafts that has become empty.
 */
export function useLeaveFlow(): (recordId?: number) => Promise<void> {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { key: flowKey } = useRoute();
  return async (id) => {
    const fromDrafts = navigation.getState().routes.some(({ name }) => name === 'Drafts');
    const anyDrafts = fromDrafts && (await books.read(countDrafts)) > 0;
    navigation.dispatch((state) => {
      const kept = state.routes.filter(
        ({ key, name }) => key !== flowKey && (anyDrafts || name !== 'Drafts'),
      );
      const routes =
        id === undefined ? kept : [...kept, { key: `${flowKey}-record`, name: 'Record', params: { id } }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
