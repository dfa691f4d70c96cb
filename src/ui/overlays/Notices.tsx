import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';

interface Notice {
  text: string;
  kind: 'done' | 'error';
  at: number;
}

interface Shelf {
  id: string;
  rank: number;
}

interface Board {
  notice: Notice | null;
  close(): void;
  /** Those in sight, in the order in which they came. */
  shelves: Shelf[];
  setShelves: Dispatch<SetStateAction<Shelf[]>>;
}

type Notify = (text: string, kind?: Notice['kind']) => void;

const DURATION = { done: 3000, error: 12_000 };
/** An error this new came with the change of screen, such as a draft that could not be saved on leaving. */
const JUST_GIVEN_MS = 1000;

const NotifyContext = createContext<Notify>(() => {
  throw new Error('No Notices above this component');
});
const LeaveContext = createContext(() => {});
const BoardContext = createContext<Board>({ notice: null, close() {}, shelves: [], setShelves() {} });

/** Keeps the one short message of the moment, which outlives the screen or dialog that gave it. */
export function Notices({ children }: { children: ReactNode }): ReactElement {
  const [notice, setNotice] = useState<Notice | null>(null);
  const [shelves, setShelves] = useState<Shelf[]>([]);
  const notify = useCallback<Notify>((text, kind = 'done') => {
    setNotice({ text, kind, at: Date.now() });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);
  const leave = useCallback(() => {
    const now = Date.now();
    setNotice((shown) => (shown?.kind === 'error' && now - shown.at > JUST_GIVEN_MS ? null : shown));
  }, []);
  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => setNotice(null), DURATION[notice.kind]);
    return () => clearTimeout(timer);
  }, [notice]);
  return (
    <NotifyContext value={notify}>
      <BoardContext value={{ notice, close: () => setNotice(null), shelves, setShelves }}>
        <LeaveContext value={leave}>{children}</LeaveContext>
      </BoardContext>
    </NotifyContext>
  );
}

export function useNotify(): Notify {
  return useContext(NotifyContext);
}

/** To be called on a change of screen, so that an error does not follow the user to where it makes no sense. */
export function useLeaveErrorBehind(): () => void {
  return useContext(LeaveContext);
}

/** The notice, for the last of the shelves in sight that has the highest rank. The others get null. */
export function useShelvedNotice(rank: number, inSight: boolean): (Notice & { close(): void }) | null {
  const { notice, close, shelves, setShelves } = useContext(BoardContext);
  const id = useId();
  useEffect(() => {
    if (!inSight) return undefined;
    setShelves((others) => [...others, { id, rank }]);
    return () => setShelves((all) => all.filter((shelf) => shelf.id !== id));
  }, [id, rank, inSight, setShelves]);
  const highest = Math.max(...shelves.map((shelf) => shelf.rank));
  const front = shelves.findLast((shelf) => shelf.rank === highest);
  return notice && front?.id === id ? { ...notice, close } : null;
}
