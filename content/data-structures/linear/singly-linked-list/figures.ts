import {addLegend, drawLinkedList, drawSteps} from '@kit';
import {SAMPLE_OPERATIONS, runOperations, type State} from './algorithm';

const states = [...runOperations(SAMPLE_OPERATIONS)];

function selectStates(...actions: State['action'][]): State[] {
  return states.filter(({action}) => actions.includes(action));
}

const [linked] = selectStates('link').slice(-1);
const [unlinked] = selectStates('unlink');

export const insertion = addLegend(
  drawLinkedList(linked.values, {
    nullLabel: 'brak',
    detached: [2],
    tones: {2: 'success'},
    pointers: [
      {index: linked.head, label: 'głowa'},
      {index: linked.tail, label: 'ogon'},
      {index: linked.previous, label: 'p'},
      {index: linked.current, label: 'v'},
    ],
    links: [
      {from: 2, to: linked.next[2], state: 'new', label: 1},
      {from: 1, to: linked.next[1], state: 'new', label: 2},
      {from: 1, to: 3, state: 'removed'},
    ],
  }),
  [
    {tone: 'success', symbol: 'arrow', label: 'nowy wskaźnik'},
    {tone: 'danger', symbol: 'arrow', dashed: true, label: 'dawny wskaźnik'},
  ],
);

export const removal = drawLinkedList(unlinked.values, {
  nullLabel: 'brak',
  tones: {1: 'danger'},
  pointers: [
    {index: unlinked.previous, label: 'p'},
    {index: unlinked.current, label: 'v', tone: 'danger'},
  ],
  links: [
    {from: 0, to: unlinked.current, state: 'removed'},
    {from: 0, to: unlinked.next[0], state: 'new'},
  ],
});

export const reversal = addLegend(
  drawSteps(
    selectStates('startReversal', 'reverseLink').map((state, step) => ({
      label: step === 0 ? 'przed pętlą' : `po obrocie ${step}`,
      drawing: drawLinkedList(state.values, {
        nullLabel: 'brak',
        next: state.next,
        tones: index => index < step && 'success',
        pointers: [
          state.previous !== null && {
            index: state.previous,
            label: 'p',
            tone: 'success',
          },
          {index: state.current, label: 'v'},
        ],
      }),
    })),
    {columns: 1, numbered: false},
  ),
  [{tone: 'success', label: 'część odwrócona'}],
);
