/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {useLayoutEffect, useRef} from 'preact/hooks';
import {
  inflateBox,
  renderSvg,
  type Box,
  type Drawing,
  type Size,
} from '@tools/kit/core';
import type {Scene, TargetShape} from '../../model/targets';
import {replaceShapes} from './replaceShapes';
import {useGestures, type GestureCallbacks} from './useGestures';

const TOUCH_SURFACE_MARGIN = 16;

interface SceneViewProps<Value> extends GestureCallbacks<Value> {
  scene: Scene<Value>;
  label: string;
  viewBox: Box;
  /** Gives the element its aspect ratio. Default: `viewBox`. */
  size?: Size;
  isAnimated?: boolean;
}

function renderShapes(drawing: Drawing): string {
  return renderSvg(drawing).svg.replace(/^<svg[^>]*>|<\/svg>$/g, '');
}

export function SceneView<Value>(props: SceneViewProps<Value>): JSX.Element {
  const {
    scene,
    label,
    viewBox,
    size = viewBox,
    isAnimated = false,
    onChange,
  } = props;
  const container = useRef<SVGGElement>(null);
  const renderedDrawing = useRef<Drawing>();
  const handlers = useGestures(scene.targets, props);
  const buttons = scene.targets.filter(
    shape => shape.target.label !== undefined,
  );

  useLayoutEffect(() => {
    if (container.current && renderedDrawing.current !== scene.drawing) {
      renderedDrawing.current = scene.drawing;
      replaceShapes(container.current, renderShapes(scene.drawing), isAnimated);
    }
  }, [scene.drawing, isAnimated]);

  function pressButton({target}: TargetShape<Value>): void {
    const value = target.onTap?.(target.box);
    if (value !== undefined) {
      onChange(value);
    }
  }

  return (
    <div
      className="scene"
      style={`--width:${size.width};--height:${size.height}`}>
      <svg
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
        role={buttons.length > 0 ? 'group' : 'img'}
        aria-label={label}
        {...handlers}>
        <g ref={container} className="shapes" aria-hidden="true" />
        {/* A touch ends when its element is removed, so it lands on this lasting one. */}
        <rect
          className="touch-surface"
          {...inflateBox(viewBox, TOUCH_SURFACE_MARGIN)}
        />
        {buttons.map((shape, index) => (
          <rect
            key={index}
            x={shape.x}
            y={shape.y}
            width={shape.width}
            height={shape.height}
            rx={4}
            role="button"
            tabindex={0}
            aria-label={shape.target.label}
            onClick={() => pressButton(shape)}
            onKeyDown={event => {
              if (event.key === 'Enter' || event.key === ' ') {
                event.preventDefault();
                pressButton(shape);
              }
            }}
          />
        ))}
      </svg>
    </div>
  );
}
