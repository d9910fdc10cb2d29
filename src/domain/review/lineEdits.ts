import { getTitleFields } from './createReviewLines';
import { isLineKept } from './lineOutcome';
import type { LineContext, ReviewLine } from './Review';

/** Correcting a line that was judged to be a heading or noise turns its Keep on. */
export function setLineTitle(line: ReviewLine, title: string, context: LineContext): ReviewLine {
  return {
    ...line,
    ...getTitleFields(title, context),
    isExcluded: line.isExcluded && line.exclusionReason === null,
    exclusionReason: null,
  };
}

/** Keeping a matched line that has no task to complete imports it as a new task. */
export function setLineKept(line: ReviewLine, isKept: boolean): ReviewLine {
  if (!isKept) return { ...line, isExcluded: true, isMatchIgnored: false };
  const includedLine = { ...line, isExcluded: false };
  return isLineKept(includedLine) ? includedLine : setMatchIgnored(line, true);
}

export function setMatchIgnored(line: ReviewLine, isMatchIgnored: boolean): ReviewLine {
  return { ...line, isMatchIgnored, isExcluded: false };
}

/** Keeps `matchOptions`, because the shorter title would match tasks at other times. */
export function acceptSuggestion(line: ReviewLine): ReviewLine {
  const { suggestion } = line;
  return suggestion
    ? { ...line, title: suggestion.title, suggestion: null, acceptedSuggestion: suggestion }
    : line;
}

/** Returns the date and time phrases to the title, unless it was edited after the acceptance. */
export function revertSuggestion(line: ReviewLine, context: LineContext): ReviewLine {
  const { acceptedSuggestion } = line;
  if (acceptedSuggestion === null) return line;
  const title = line.title === acceptedSuggestion.title ? acceptedSuggestion.sourceText : line.title;
  return { ...line, ...getTitleFields(title, context), acceptedSuggestion: null };
}
