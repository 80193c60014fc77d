import {
  drawArrow,
  drawRect,
  drawText,
  drawTextBox,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';
import type {Exchange, Party} from './algorithm';

const PHASES = [
  'privateKeys',
  'aliceSends',
  'bobSends',
  'attackerSends',
  'aliceSecret',
  'bobSecret',
  'attackerSecrets',
] as const;

export type Phase = (typeof PHASES)[number];

const COLUMN_X = {alice: 0, network: 116, bob: 232};
const ROW_Y = {privateKey: 26, publicKey: 68, receivedKey: 110, secret: 152};
const CELL_WIDTH = 90;
const CELL_HEIGHT = 32;
const ROW_PITCH = 42;
const HEADER_Y = 10;
const NETWORK_PADDING = 5;

type Column = keyof typeof COLUMN_X;
type Cell = [column: Column, y: number];

function getCellBox([column, y]: Cell): Box {
  return {x: COLUMN_X[column], y, width: CELL_WIDTH, height: CELL_HEIGHT};
}

function drawCell(text: string, cell: Cell, tone: Tone): Drawing {
  return drawTextBox(text, getCellBox(cell), {tone});
}

function drawTransfer(from: Cell, to: Cell): Drawing {
  const source = getCellBox(from);
  const target = getCellBox(to);
  const isRightward = source.x < target.x;
  return drawArrow(
    {
      x: source.x + (isRightward ? CELL_WIDTH : 0),
      y: source.y + CELL_HEIGHT / 2,
    },
    {
      x: target.x + (isRightward ? 0 : CELL_WIDTH),
      y: target.y + CELL_HEIGHT / 2,
    },
    {tone: from[0] === 'network' ? 'danger' : 'info'},
  );
}

function drawSecret(party: Party, cell: Cell): Drawing {
  const {receivedKey, privateKey, secret} = party;
  const text = `${receivedKey}^{${privateKey}} ≡ ${secret}`;
  return drawCell(text, cell, 'success');
}

function drawOutcome(party: Party, cell: Cell): Drawing {
  return party.isReceivedKeyValid
    ? drawSecret(party, cell)
    : drawCell('brak', cell, 'muted');
}

function drawHeader(text: string, column: Column): Drawing {
  const position = {x: COLUMN_X[column] + CELL_WIDTH / 2, y: HEADER_Y};
  return drawText(text, position, {font: 'semibold'});
}

function drawColumns(hasAttacker: boolean): Drawing {
  const lastRowY = ROW_Y.secret + (hasAttacker ? ROW_PITCH : 0);
  return overlay(
    drawRect(
      {
        x: COLUMN_X.network - NETWORK_PADDING,
        y: -NETWORK_PADDING,
        width: CELL_WIDTH + 2 * NETWORK_PADDING,
        height: lastRowY + CELL_HEIGHT + 2 * NETWORK_PADDING,
      },
      {tone: 'muted', dashed: true, fill: 'none'},
    ),
    drawHeader('Alicja', 'alice'),
    drawHeader(hasAttacker ? 'Ewa' : 'sieć', 'network'),
    drawHeader('Bartek', 'bob'),
  );
}

/** Draws the exchange with base `g`, up to and including `lastPhase`. */
export function drawExchange(
  exchange: Exchange,
  g: number,
  lastPhase: Phase,
): Drawing {
  const {alice, bob, attacker} = exchange;
  const forgedKeyCell: Cell = ['network', ROW_Y.receivedKey];

  function formatPublicKey({privateKey, publicKey}: Party): string {
    return `${g}^{${privateKey}} ≡ ${publicKey}`;
  }

  function drawDelivery(source: Cell, recipient: 'alice' | 'bob'): Drawing {
    const target: Cell = [recipient, ROW_Y.receivedKey];
    const text = `odbiera ${exchange[recipient].receivedKey}`;
    return overlay(
      drawCell(text, target, attacker ? 'danger' : 'info'),
      drawTransfer(source, target),
    );
  }

  function drawSentKey(sender: 'alice' | 'bob'): Drawing {
    const source: Cell = [sender, ROW_Y.publicKey];
    return overlay(
      drawCell(formatPublicKey(exchange[sender]), source, 'info'),
      attacker
        ? drawTransfer(source, ['network', ROW_Y.publicKey])
        : drawDelivery(source, sender === 'alice' ? 'bob' : 'alice'),
    );
  }

  const layers: Record<Phase, Drawing | null> = {
    privateKeys: overlay(
      drawCell(
        `a = ${alice.privateKey}`,
        ['alice', ROW_Y.privateKey],
        'accent',
      ),
      drawCell(`b = ${bob.privateKey}`, ['bob', ROW_Y.privateKey], 'accent'),
      attacker &&
        drawCell(
          `z = ${attacker.withAlice.privateKey}`,
          ['network', ROW_Y.privateKey],
          'accent',
        ),
    ),
    aliceSends: overlay(
      attacker && drawCell('przejmuje', ['network', ROW_Y.publicKey], 'info'),
      drawSentKey('alice'),
    ),
    bobSends: drawSentKey('bob'),
    attackerSends:
      attacker &&
      overlay(
        drawCell(formatPublicKey(attacker.withAlice), forgedKeyCell, 'danger'),
        drawDelivery(forgedKeyCell, 'alice'),
        drawDelivery(forgedKeyCell, 'bob'),
      ),
    aliceSecret: drawOutcome(alice, ['alice', ROW_Y.secret]),
    // With an attacker, each pair of equal secrets has its own row.
    bobSecret: drawOutcome(bob, [
      'bob',
      ROW_Y.secret + (attacker ? ROW_PITCH : 0),
    ]),
    attackerSecrets:
      attacker &&
      overlay(
        drawSecret(attacker.withAlice, ['network', ROW_Y.secret]),
        drawSecret(attacker.withBob, ['network', ROW_Y.secret + ROW_PITCH]),
      ),
  };
  const visiblePhases = PHASES.slice(0, PHASES.indexOf(lastPhase) + 1);
  return overlay(
    drawColumns(attacker !== null),
    visiblePhases.map(phase => layers[phase]),
  );
}
