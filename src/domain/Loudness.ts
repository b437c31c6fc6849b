export type Loudness = {
  /** ITU-R BS.1770 integrated loudness. Null for audio under 0.4 s or under -70 LUFS. */
  loudnessLufs: number | null;
  /** Null for silence. */
  truePeakDbtp: number | null;
};
