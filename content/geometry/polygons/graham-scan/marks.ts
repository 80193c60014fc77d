import type {Mark, Tone} from '@kit';
import type {NamedPoint, State} from './algorithm';

function isBeingRemoved(state: State, name: string): boolean {
  return state.action === 'pop' && name === state.test.top.name;
}

function getPointTone(state: State, {name}: NamedPoint): Tone {
  if (isBeingRemoved(state, name)) {
    return 'danger';
  }
  if ('test' in state && name === state.test.next.name) {
    return 'warning';
  }
  if (state.stack.some(point => point.name === name)) {
    return state.action === 'finish' ? 'success' : 'primary';
  }
  return state.removed.some(point => point.name === name) ? 'muted' : 'neutral';
}

function createLineMarks(state: State): Mark[] {
  const {stack, others} = state;
  switch (state.action) {
    case 'pivot':
      return [];
    case 'sort':
      return others.map(point => ({
        segment: [stack[0], point],
        tone: 'muted',
        dashed: true,
      }));
    case 'push':
      return [{polyline: stack, tone: 'primary'}];
    case 'keep':
    case 'pop':
      return [
        {polyline: stack, tone: 'primary'},
        {vector: [state.test.top, state.test.next], tone: 'warning'},
      ];
    case 'finish':
      return [{polygon: stack, tone: 'success'}];
  }
}

export function createStateMarks(state: State): Mark[] {
  const pointMarks = [state.stack[0], ...state.others].map(point => ({
    point,
    label: isBeingRemoved(state, point.name) ? `${point.name} ✗` : point.name,
    tone: getPointTone(state, point),
  }));
  return [...createLineMarks(state), ...pointMarks];
}
