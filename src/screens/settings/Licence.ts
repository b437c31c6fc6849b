export type Licence = {
  name: string;
  /** An SPDX expression where there is one. */
  licence: string;
  url?: string;
  notice?: string;
  licenceText?: string;
};
