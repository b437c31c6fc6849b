export interface Haptics {
  /** For a deliberate action, such as record or a tempo tap. */
  playImpact(): void;
  /** For passing a detent, such as a grid line or a fader's zero. */
  playSelection(): void;
}
