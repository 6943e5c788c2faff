import type { Rectangle } from '../engine/elements';

export interface SlipTypography {
  headingPt: number;
  valuePt: number;
  omitsStreets?: boolean;
}

/** Lengths are millimetres, and positions count from the slip's top left corner. */
export interface SlipPart {
  title: 'receipt' | 'paymentPart';
  titleArea: Rectangle;
  informationArea: Rectangle;
  currencyArea: Rectangle;
  amountArea: Rectangle;
  blankAmountBox: Rectangle;
  blankDebtorSize: [width: number, height: number];
  showsMessage: boolean;
  typography: SlipTypography;
  /** What to try, in order, where long addresses do not fit. */
  reductions: SlipTypography[];
}

export const RECEIPT: SlipPart = {
  title: 'receipt',
  titleArea: [5, 5, 52, 7],
  informationArea: [5, 12, 52, 56],
  currencyArea: [5, 68, 12, 14],
  amountArea: [17, 68, 40, 14],
  blankAmountBox: [27, 68, 30, 10],
  blankDebtorSize: [52, 20],
  showsMessage: false,
  typography: { headingPt: 6, valuePt: 8 },
  reductions: [
    { headingPt: 6, valuePt: 7 },
    { headingPt: 6, valuePt: 6 },
    { headingPt: 6, valuePt: 6, omitsStreets: true },
  ],
};

export const PAYMENT_PART: SlipPart = {
  title: 'paymentPart',
  titleArea: [67, 5, 51, 7],
  informationArea: [118, 5, 87, 85],
  currencyArea: [67, 68, 15, 22],
  amountArea: [82, 68, 36, 22],
  blankAmountBox: [77, 72.5, 40, 15],
  blankDebtorSize: [65, 25],
  showsMessage: true,
  typography: { headingPt: 8, valuePt: 10 },
  reductions: [
    { headingPt: 7, valuePt: 9 },
    { headingPt: 6, valuePt: 8 },
    { headingPt: 6, valuePt: 7 },
  ],
};

export const ACCEPTANCE_POINT_AREA: Rectangle = [5, 82, 52, 18];
