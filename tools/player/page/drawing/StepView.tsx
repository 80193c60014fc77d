/** @jsxImportSource preact */
import type {JSX} from 'preact';
import {useLayoutEffect, useMemo, useRef, useState} from 'preact/hooks';
import type {AnyInput} from '../../model/definition';
import {applyStagePatch, type Session} from '../../model/session';
import type {Scene} from '../../model/targets';
import type {SessionProps} from '../sessionProps';
import {prefersReducedMotion} from '../viewport';
import {getStepViewBox, measureFrame, widenToStage, type Frame} from './frame';
import {SceneView} from './SceneView';

const MIN_ANIMATION_INTERVAL_MS = 200;

export interface SceneProps extends SessionProps {
  scene: Scene<AnyInput>;
}

/** True after a single step, but not while scrubbing or playing fast. */
function useIsAnimated({trace, stepIndex}: Session): boolean {
  const previous = useRef({trace, stepIndex, time: -Infinity});
  useLayoutEffect(() => {
    previous.current = {trace, stepIndex, time: performance.now()};
  }, [trace, stepIndex]);
  return (
    previous.current.trace === trace &&
    Math.abs(previous.current.stepIndex - stepIndex) === 1 &&
    performance.now() - previous.current.time > MIN_ANIMATION_INTERVAL_MS &&
    !prefersReducedMotion()
  );
}

export function StepView({
  session,
  updateSession,
  scene,
}: SceneProps): JSX.Element {
  const {example, trace} = session;
  const [dragFrame, setDragFrame] = useState<Frame>();
  const frame = useMemo(
    () => dragFrame ?? measureFrame(example, trace),
    [dragFrame, example, trace],
  );
  const isAnimated = useIsAnimated(session);
  return (
    <SceneView
      scene={scene}
      label="Rysunek"
      viewBox={getStepViewBox(frame, scene.drawing)}
      size={widenToStage(frame.box)}
      isAnimated={isAnimated}
      onChange={patch =>
        updateSession(current => applyStagePatch(current, patch))
      }
      onDraggingChange={isDragging =>
        setDragFrame(isDragging ? frame : undefined)
      }
    />
  );
}
