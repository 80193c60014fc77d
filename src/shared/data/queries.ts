import {
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {ArticleDetails, ContentStore} from '@core/content/ContentStore';
import type {Bookmark, HistoryEntry, Note} from '@core/user/records';
import type {UserStore} from '@core/user/UserStore';
import {useToast} from '../components/Toast';
import {STRINGS} from '../text/strings';
import {useServices} from './services';

/** A write refreshes every query of its topic. */
type UserTopic =
  | 'bookmarks'
  | 'notes'
  | 'history'
  | 'reading-position'
  | 'completed'
  | 'recent-queries'
  | 'settings';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads are local and quick, so nothing is kept once its screen closes.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        throwOnError: true,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Undefined while loading. A failure goes to the screen's error boundary. */
export function useContentQuery<Data>(
  key: unknown[],
  read: (store: ContentStore) => Promise<Data>,
): Data | undefined {
  const {contentStore} = useServices();
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: () => read(contentStore),
  }).data;
}

export function useUserQuery<Data>(
  key: [UserTopic, ...unknown[]],
  read: (store: UserStore) => Promise<Data>,
): Data | undefined {
  const {userStore} = useServices();
  return useQuery({queryKey: key, queryFn: () => read(userStore)}).data;
}

/** A failure shows a toast, unless `onError` replaces that. */
export function useUserMutation<Input = void>(
  topic: UserTopic,
  write: (store: UserStore, input: Input) => Promise<unknown>,
  callbacks: {onSuccess?: (input: Input) => void; onError?: () => void} = {},
): UseMutationResult<unknown, Error, Input> {
  const {userStore} = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: (input: Input) => write(userStore, input),
    async onSuccess(_, input) {
      await queryClient.invalidateQueries({queryKey: [topic]});
      callbacks.onSuccess?.(input);
    },
    onError:
      callbacks.onError ??
      (() => showToast({message: STRINGS.common.saveFailed})),
  });
}

/** Undefined while loading; null if the file cannot be read. */
export function useBundledText(path: string): string | null | undefined {
  const {platform} = useServices();
  const {data, isError} = useQuery({
    queryKey: ['file', path],
    queryFn: () => platform.readBundledText(path),
    throwOnError: false,
  });
  return isError ? null : data;
}

export function useArticle(
  articleId: string,
): ArticleDetails | null | undefined {
  return useContentQuery(['article', articleId], store =>
    store.getArticle(articleId),
  );
}

export function useBookmarks(): Bookmark[] | undefined {
  return useUserQuery(['bookmarks'], store => store.getBookmarks());
}

export function useNotes(): Note[] | undefined {
  return useUserQuery(['notes'], store => store.getNotes());
}

export function useHistory(): HistoryEntry[] | undefined {
  return useUserQuery(['history'], store => store.getHistory());
}

export function useCompletedArticleIds(): string[] {
  return (
    useUserQuery(['completed'], store => store.getCompletedArticleIds()) ?? []
  );
}
