import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { updateMatches } from '../../domain/review/createReviewLines';
import { setLineTitle } from '../../domain/review/lineEdits';
import {
  createTypedLine,
  type LineSelection,
  mergeLineUp,
  type OutlineEdit,
  selectLine,
  splitLine,
} from '../../domain/review/outlineEdits';
import type { LineContext, Review, ReviewLine } from '../../domain/review/Review';

const LINE_BREAK_PATTERN = /[\r\n]\s*/;

interface ReviewActions {
  setTarget: (target: Partial<Pick<Review, 'areaId' | 'dueDate'>>) => void;
  activateLine: (lineId: string) => void;
  editLine: (lineId: string, edit: (line: ReviewLine, context: LineContext) => ReviewLine) => void;
  /** Each line break in `text` starts a new line. */
  setLineText: (lineId: string, text: string) => void;
  editOutline: (lineId: string, edit: OutlineEdit) => void;
  mergeLine: (lineId: string) => void;
  splitLine: (lineId: string, cursorIndex: number) => void;
  addLine: () => void;
  markImported: () => void;
}

interface ReviewState extends Review {
  /** The line that has the cursor and shows the toolbar. */
  activeLineId: string | null;
  hasUnsavedEdits: boolean;
  actions: ReviewActions;
}

export const ReviewStoreContext = createContext<StoreApi<ReviewState> | null>(null);

/** Each row subscribes to its own line, so a keystroke renders one row. */
export function createReviewStore(review: Review): StoreApi<ReviewState> {
  const { lineContext } = review;
  return createStore<ReviewState>((set, get) => {
    function setLines(lines: readonly ReviewLine[], activeLineId = get().activeLineId): void {
      set({ lines: updateMatches(lines, lineContext), activeLineId, hasUnsavedEdits: true });
    }

    const actions: ReviewActions = {
      setTarget: (target) => set({ ...target, hasUnsavedEdits: true }),
      activateLine: (activeLineId) => set({ activeLineId }),
      editLine(lineId, edit) {
        setLines(get().lines.map((line) => (line.id === lineId ? edit(line, lineContext) : line)));
      },
      setLineText(lineId, text) {
        const [title = '', ...nextTitles] = text.split(LINE_BREAK_PATTERN);
        actions.editLine(lineId, (line) => setLineTitle(line, title, lineContext));
        if (nextTitles.length === 0) return;
        actions.splitLine(lineId, title.length);
        actions.setLineText(get().activeLineId ?? lineId, nextTitles.join('\n'));
      },
      editOutline(lineId, edit) {
        const selection = selectLineById(get().lines, lineId);
        const lines = selection && edit(selection);
        if (lines) setLines(lines);
      },
      mergeLine(lineId) {
        const selection = selectLineById(get().lines, lineId);
        const lines = selection && mergeLineUp(selection, lineContext);
        if (lines) setLines(lines, selection.before.at(-1)?.id);
      },
      splitLine(lineId, cursorIndex) {
        const selection = selectLineById(get().lines, lineId);
        if (selection === null) return;
        const lines = splitLine(selection, cursorIndex, lineContext);
        setLines(lines, lines[selection.before.length + 1]?.id);
      },
      addLine() {
        const line = createTypedLine('', 0, lineContext);
        setLines([...get().lines, line], line.id);
      },
      markImported: () => set({ hasUnsavedEdits: false }),
    };
    return { ...review, activeLineId: null, hasUnsavedEdits: false, actions };
  });
}

export function selectLineById(lines: readonly ReviewLine[], lineId: string): LineSelection | null {
  const index = lines.findIndex((line) => line.id === lineId);
  return selectLine(lines, index);
}

export function useReviewStore(): StoreApi<ReviewState> {
  const store = use(ReviewStoreContext);
  if (store === null) throw new Error('useReviewStore must be called inside ReviewStep');
  return store;
}

export function useReviewState<Selection>(selector: (state: ReviewState) => Selection): Selection {
  return useStore(useReviewStore(), selector);
}

export function useReviewActions(): ReviewActions {
  return useReviewState((state) => state.actions);
}
