import type { Padding, Size } from '../geo/viewport';
import type { Box } from './box';

/** The poster is laid out in these units, and scaled to any width. 2:3 is a standard print size. */
export const CANVAS_SIZE: Size = { width: 600, height: 900 };

const MARGIN = 44;
const CONTENT_WIDTH = CANVAS_SIZE.width - 2 * MARGIN;

export const DATE_BOX: Box = { x: MARGIN, y: 46, width: CONTENT_WIDTH, height: 22 };
export const TITLE_BOX: Box = { x: MARGIN, y: 74, width: CONTENT_WIDTH, height: 100 };
/** Holds the labels, the shields and the locator. */
export const MAP_BOX: Box = { x: 30, y: 178, width: CANVAS_SIZE.width - 60, height: 540 };
export const SCALE_BAR_BOX: Box = { x: MARGIN, y: 724, width: CONTENT_WIDTH, height: 18 };
export const FIGURES_BOX: Box = { x: MARGIN, y: 754, width: CONTENT_WIDTH, height: 84 };
export const CREDIT_BOX: Box = { x: MARGIN, y: 846, width: CONTENT_WIDTH, height: 22 };

/** Centres the path on the canvas, so that a centre crop of the poster shows it. */
export const PATH_PADDING: Padding = { top: 212, right: 84, bottom: 212, left: 84 };

export const SHIELD_SIZE: Size = { width: 40, height: 28 };
export const LOCATOR_SIZE: Size = { width: 76, height: 104 };
