import { MAX_OUTLINE_LEVELS } from '../outline/outline';
import { createReviewLine } from './createReviewLines';
import { revertSuggestion, setLineTitle } from './lineEdits';
import type { LineContext, ReviewLine } from './Review';

type Lines = readonly ReviewLine[];

/** One line and its surroundings. */
export interface LineSelection {
  before: Lines;
  line: ReviewLine;
  descendants: Lines;
  /** The lines after the last descendant. */
  after: Lines;
}

/** Returns all lines after the edit, or null when the edit is not possible for `selection`. */
export type OutlineEdit = (selection: LineSelection) => Lines | null;

export function selectLine(lines: Lines, index: number): LineSelection | null {
  const line = lines[index];
  if (!line) return null;
  const followingLines = lines.slice(index + 1);
  const endIndex = followingLines.findIndex(({ depth }) => depth <= line.depth);
  const descendantCount = endIndex === -1 ? followingLines.length : endIndex;
  return {
    before: lines.slice(0, index),
    line,
    descendants: followingLines.slice(0, descendantCount),
    after: followingLines.slice(descendantCount),
  };
}

export function indentLine({ before, line, descendants, after }: LineSelection): Lines | null {
  const subtree = shiftDepths([line, ...descendants], 1);
  const isTooDeep = subtree.some(({ depth }) => depth >= MAX_OUTLINE_LEVELS);
  return isTooDeep || line.depth >= getMaxDepthAfter(before) ? null : [...before, ...subtree, ...after];
}

export function outdentLine({ before, line, descendants, after }: LineSelection): Lines | null {
  return line.depth === 0 ? null : [...before, ...shiftDepths([line, ...descendants], -1), ...after];
}

/** Moves the line and its descendants above the previous sibling, or else above the parent. */
export function moveLineUp(selection: LineSelection): Lines | null {
  const { before, line, after } = selection;
  const index = before.findLastIndex(({ depth }) => depth <= line.depth);
  return index === -1
    ? null
    : insertSubtree(before.slice(0, index), selection, [...before.slice(index), ...after]);
}

/** Moves the line and its descendants below the next sibling, or else into the next parent. */
export function moveLineDown(selection: LineSelection): Lines | null {
  const { before, line, after } = selection;
  const next = selectLine(after, 0);
  if (next === null) return null;
  const index = next.line.depth === line.depth ? 1 + next.descendants.length : 1;
  return insertSubtree([...before, ...after.slice(0, index)], selection, after.slice(index));
}

/** Appends the line's text to the previous line, which keeps its own tick and depth. */
export function mergeLineUp(
  { before, line, descendants, after }: LineSelection,
  context: LineContext,
): Lines | null {
  const previousLine = before.at(-1);
  if (!previousLine) return null;
  const title = `${previousLine.title.trim()} ${revertSuggestion(line, context).title.trim()}`.trim();
  const mergedLine = {
    ...setLineTitle(previousLine, title, context),
    isExcluded: previousLine.isExcluded && line.isExcluded,
  };
  const depthChange = Math.min(0, previousLine.depth - line.depth);
  return [...before.slice(0, -1), mergedLine, ...shiftDepths(descendants, depthChange), ...after];
}

/** Moves the text after `cursorIndex` to a new, unticked line below. Below a parent, that is its first child. */
export function splitLine(
  { before, line, descendants, after }: LineSelection,
  cursorIndex: number,
  context: LineContext,
): Lines {
  const firstLine = setLineTitle(line, line.title.slice(0, cursorIndex).trim(), context);
  const depth = descendants[0]?.depth ?? line.depth;
  const secondLine = createTypedLine(line.title.slice(cursorIndex).trim(), depth, context);
  return [...before, firstLine, secondLine, ...descendants, ...after];
}

export function createTypedLine(title: string, depth: number, context: LineContext): ReviewLine {
  return createReviewLine({ title, depth, isDone: false, exclusionReason: null }, context);
}

function insertSubtree(before: Lines, { line, descendants }: LineSelection, after: Lines): Lines {
  const depthChange = Math.min(0, getMaxDepthAfter(before) - line.depth);
  return [...before, ...shiftDepths([line, ...descendants], depthChange), ...after];
}

function getMaxDepthAfter(lines: Lines): number {
  const lastLine = lines.at(-1);
  return lastLine ? lastLine.depth + 1 : 0;
}

function shiftDepths(lines: Lines, depthChange: number): Lines {
  return lines.map((line) => ({ ...line, depth: line.depth + depthChange }));
}
