import {addLegend} from '@kit';
import {ATTACKER_KEY, WORKED_EXAMPLE, simulateExchange} from './algorithm';
import {drawExchange} from './drawing';

const {g} = WORKED_EXAMPLE;

export const exchange = addLegend(
  drawExchange(simulateExchange(WORKED_EXAMPLE, null), g, 'bobSecret'),
  [
    {tone: 'accent', label: 'klucz prywatny'},
    {tone: 'info', label: 'publiczny'},
    {tone: 'success', label: 'sekret'},
  ],
);

export const interception = addLegend(
  drawExchange(
    simulateExchange(WORKED_EXAMPLE, ATTACKER_KEY),
    g,
    'attackerSecrets',
  ),
  [
    {tone: 'danger', label: 'podstawiony klucz'},
    {tone: 'success', label: 'sekret'},
  ],
);
