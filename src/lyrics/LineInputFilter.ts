type Selection = { start: number; end: number };

/**
 * Interprets the events of one line's native text input, which edits its own text and reports
 * that later. Call each method from the event of its name.
 */
export class LineInputFilter {
  private isCaretAtStart = false;
  private isBackspacePending = false;
  private hasUnreportedDeletion = false;
  private textAtJoin: string | null = null;
  private lastNativeText = '';

  /** `mayReportKeyLate`: Android reports a key after its change while a word is being composed. */
  constructor(private readonly mayReportKeyLate: boolean) {}

  handleSelectionChange({ start, end }: Selection): void {
    this.isCaretAtStart = start === 0 && end === 0;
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
    this.textAtJoin = isJoin && !this.mayReportKeyLate ? lineText : null;
    return isJoin;
  }

  /** Returns the line's new text, which is `lineText` if the event changes nothing. */
  handleChangeText(nativeText: string, lineText: string): string {
    const { lastNativeText, textAtJoin } = this;
    this.hasUnreportedDeletion =
      this.mayReportKeyLate && !this.isBackspacePending && nativeText.length < lineText.length;
    this.isBackspacePending = false;
    this.textAtJoin = null;
    this.lastNativeText = nativeText;

    // A change event for the backspace that joined has the old text, and would undo half the join.
    if (nativeText === textAtJoin) return lineText;
    // A key that is typed before the input has received a split repeats the lines split off.
    const splitOffText = lastNativeText.slice(0, lastNativeText.lastIndexOf('\n') + 1);
    const isStale =
      nativeText.length === lastNativeText.length + 1 && nativeText.startsWith(splitOffText);
    return isStale ? nativeText.slice(splitOffText.length) : nativeText;
  }
}
