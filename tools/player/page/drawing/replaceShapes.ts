const TIMING = {duration: 240, easing: 'ease-out'};
const MAX_ANIMATED_SHAPES = 400;

interface ShapeSnapshot {
  element: SVGGraphicsElement;
  /** Equal for shapes that differ only in position and color. */
  appearance: string;
  x: number;
  y: number;
  paint: {fill: string; stroke: string};
}

function containsCenter(outer: DOMRect, inner: DOMRect): boolean {
  const x = inner.x + inner.width / 2 - outer.x;
  const y = inner.y + inner.height / 2 - outer.y;
  return x > 0 && x < outer.width && y > 0 && y < outer.height;
}

function captureShapes(container: Element): ShapeSnapshot[] {
  const elements = [
    ...container.querySelectorAll<SVGGraphicsElement>(
      'rect,circle,ellipse,polygon,polyline,path,text',
    ),
  ];
  if (elements.length > MAX_ANIMATED_SHAPES) {
    return [];
  }
  const shapes = elements.map(element => ({element, box: element.getBBox()}));
  const texts = shapes.filter(({element}) => element.tagName === 'text');
  return shapes.map(({element, box}) => {
    const fill = element.getAttribute('fill');
    // A cell or a node is recognized by its label, so that the two move together.
    const label =
      fill &&
      texts.find(text => containsCenter(box, text.box))?.element.textContent;
    return {
      element,
      appearance:
        element.tagName === 'text'
          ? `text ${element.textContent}`
          : [
              element.tagName,
              Math.round(box.width),
              Math.round(box.height),
              label,
            ].join(' '),
      x: Math.round(box.x + box.width / 2),
      y: Math.round(box.y + box.height / 2),
      paint: {
        fill: fill ?? 'none',
        stroke: element.getAttribute('stroke') ?? 'none',
      },
    };
  });
}

function findAlike(
  shapes: readonly ShapeSnapshot[],
  shape: ShapeSnapshot,
): ShapeSnapshot[] {
  return shapes.filter(other => other.appearance === shape.appearance);
}

function findUnmoved(
  shapes: readonly ShapeSnapshot[],
  shape: ShapeSnapshot,
): ShapeSnapshot | undefined {
  return findAlike(shapes, shape).find(
    other => Math.hypot(other.x - shape.x, other.y - shape.y) < 2,
  );
}

/** Drawings have no keys, so a shape slides only if it has exactly one possible origin. */
function animateChanges(
  before: readonly ShapeSnapshot[],
  after: readonly ShapeSnapshot[],
): void {
  const removed = before.filter(shape => !findUnmoved(after, shape));
  const added = after.filter(shape => !findUnmoved(before, shape));
  for (const shape of after) {
    const {element, paint} = shape;
    const unmoved = findUnmoved(before, shape);
    const origins = findAlike(removed, shape);
    if (unmoved) {
      if (
        unmoved.paint.fill !== paint.fill ||
        unmoved.paint.stroke !== paint.stroke
      ) {
        element.animate([unmoved.paint, paint], TIMING);
      }
    } else if (
      paint.fill !== 'none' &&
      origins.length === 1 &&
      findAlike(added, shape).length === 1
    ) {
      const offset = `translate(${origins[0].x - shape.x}px,${origins[0].y - shape.y}px)`;
      element.animate({transform: [offset, 'none']}, TIMING);
    } else {
      element.animate({opacity: [0.3, 1]}, TIMING);
    }
  }
}

export function replaceShapes(
  container: Element,
  markup: string,
  isAnimated: boolean,
): void {
  const before = isAnimated ? captureShapes(container) : [];
  container.innerHTML = markup;
  if (before.length > 0) {
    animateChanges(before, captureShapes(container));
  }
}
