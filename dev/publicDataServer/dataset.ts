/** A provider's row. Every value is text, and an absent one is empty. */
export type Row = Record<string, string>;

export interface Dataset {
  listRows: Row[];
  festivalRows: Row[];
  /** The `detailIntro2` rows. */
  introRows: Row[];
  /** A row without `baseYm` answers for every month. */
  relatedRows: Row[];
  standardMarketRows: Row[];
  standardFestivalRows: Row[];
}

export const EMPTY_DATASET: Dataset = {
  listRows: [],
  festivalRows: [],
  introRows: [],
  relatedRows: [],
  standardMarketRows: [],
  standardFestivalRows: [],
};
