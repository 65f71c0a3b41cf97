/** What a path shows. The theme gives each its colour. */
export type Paint =
  | 'skin'
  | 'skinFar'
  | 'hair'
  | 'shirt'
  | 'shorts'
  | 'shortsFar'
  | 'outline'
  | 'apparatus'
  | 'backdrop'
  | 'mat'
  | 'load'
  | 'band';

export interface Shape {
  paint: Paint;
  path: string;
}

/** Shapes that are painted together. The trunk's `order` is 0, and a higher one covers a lower. */
export interface Layer {
  order: number;
  shapes: Shape[];
}

export interface Drawing {
  /** Path units to one unit of the body. */
  zoom: number;
  /** Left, top, width and height. */
  viewBox: [number, number, number, number];
  /** Back to front. */
  shapes: Shape[];
}

/** Sorts the layers, and joins neighbours of one paint so that there are few paths to draw. */
export function stack(layers: Layer[]): Shape[] {
  const shapes: Shape[] = [];
  for (const shape of [...layers]
    .sort((a, b) => a.order - b.order)
    .flatMap((layer) => layer.shapes)) {
    const last = shapes[shapes.length - 1];
    if (last?.paint === shape.paint) last.path += shape.path;
    else shapes.push({ ...shape });
  }
  return shapes;
}
