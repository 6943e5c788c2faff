import type { TextDirection } from '@craftsman/i18n/languages';
import type { TextFont } from '../row-styles';

/** CSS pixels from the top left. */
export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** One line, centred vertically in its box. */
export interface TextElement extends Box {
  type: 'text';
  text: string;
  direction: TextDirection;
  align: 'left' | 'center' | 'right';
  font: TextFont;
  color: string;
  /** Clockwise, around the centre of the box. */
  rotationDegrees?: number;
}

interface Shape extends Point {
  /** CSS pixels per unit of the shape's own coordinates. */
  scale: number;
  color: string;
}

export type Rectangle = [x: number, y: number, width: number, height: number];
export type Polyline = [x: number, y: number][];

export interface FillElement extends Shape {
  type: 'fill';
  rectangles: Rectangle[];
}

export interface StrokeElement extends Shape {
  type: 'stroke';
  polylines: Polyline[];
  strokeWidth: number;
  /** Applies to line ends and corners. */
  isRounded?: boolean;
}

/** As large as its box allows, in the top corner on the side of `align`. */
export interface ImageElement extends Box {
  type: 'image';
  fileId: string;
  align: 'left' | 'right';
}

/** What a finished page consists of. */
export type PageElement = TextElement | FillElement | StrokeElement | ImageElement;

export function moveElements(elements: PageElement[], offset: Point): PageElement[] {
  return elements.map((element) => ({
    ...element,
    x: element.x + offset.x,
    y: element.y + offset.y,
  }));
}
