/** Longer than the delay of a keyboard's next word, and shorter than a paste takes. */
const STALE_TEXT_TIMEOUT_MS = 500;

type Selection = { start: number; end: number };

/**
 * Interprets the events of one line's native text input, which edits its own text and reports
 * that later. A text is stale if the input had not yet received a split or a join.
 * Call each method from the event of its name.
 */
export class LineInputFilter {
  private isCaretAtStart = false;
  private isBackspacePending = false;
  private hasUnreportedDeletion = false;
  private isJoinPending = false;
  private lastNativeText = '';
  private lastChangeMs = 0;

  /** `mayReportKeyLate`: Android reports a key after its change while a word is being composed. */
  constructor(private readonly mayReportKeyLate: boolean) {}

  handleSelectionChange({ start, end }: Selection): void {
    this.isCaretAtStart = start === 0 && end === 0;
    if (start !== end) this.isJoinPending = false;
  }

  /** A text that the app sets, as on undo, moves the caret without a selection event on iOS. */
  handleValueChange(lineText: string): void {
    if (lineText !== this.lastNativeText) this.isCaretAtStart = false;
  }

  /** Returns whether the key is a backspace with nothing before the caret, which joins lines. */
  handleKeyPress(key: string, lineText: string): boolean {
    const isNewBackspace = key === 'Backspace' && !this.hasUnreportedDeletion;
    const isJoin = isNewBackspace && (this.isCaretAtStart || lineText === '');
    this.hasUnreportedDeletion = false;
    this.isBackspacePending = isNewBackspace && !isJoin;
    if (isNewBackspace) this.isJoinPending = isJoin;
    if (isJoin) {
      this.lastNativeText = lineText;
      // A repeat of the key can arrive before the join has moved the caret.
      this.isCaretAtStart = false;
    }
    return isJoin;
  }

  /** Returns the line's new text, which is `lineText` if the event changes nothing. */
  handleChangeText(nativeText: string, lineText: string): string {
    this.isJoinPending &&= this.isStaleAfterJoin(nativeText, lineText);
    const text = this.isJoinPending
      ? lineText.slice(0, lineText.length - this.lastNativeText.length) + nativeText
      : this.removeSplitOffLines(nativeText);
    this.hasUnreportedDeletion =
      this.mayReportKeyLate && !this.isBackspacePending && text.length < lineText.length;
    this.isBackspacePending = false;
    this.lastNativeText = nativeText;
    this.lastChangeMs = Date.now();
    return text;
  }

  /** Whether `nativeText` lacks the previous line's text, which the join has prepended. */
  private isStaleAfterJoin(nativeText: string, lineText: string): boolean {
    const { lastNativeText } = this;
    if (lineText === lastNativeText || !lineText.endsWith(lastNativeText)) return false;
    // iOS can send a change event for the backspace that joined.
    if (nativeText === lastNativeText) return !this.mayReportKeyLate;
    // A deletion from the joined text, or a correction of it, is nearly as long as the line.
    return (
      nativeText.length === lastNativeText.length + 1 && nativeText.length < lineText.length - 1
    );
  }

  /** A stale text repeats the lines that the last change has split off. */
  private removeSplitOffLines(nativeText: string): string {
    const { lastNativeText } = this;
    // A second return on an empty line, or the same paste again.
    if (nativeText === lastNativeText) return nativeText;
    const splitOffText = lastNativeText.slice(0, lastNativeText.lastIndexOf('\n') + 1);
    const isSingleKey = Math.abs(nativeText.length - lastNativeText.length) === 1;
    const isImmediate = Date.now() - this.lastChangeMs < STALE_TEXT_TIMEOUT_MS;
    const isStale = (isSingleKey || isImmediate) && nativeText.startsWith(splitOffText);
    return isStale ? nativeText.slice(splitOffText.length) : nativeText;
  }
}
