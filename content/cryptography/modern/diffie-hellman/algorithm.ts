export interface ExchangeInput {
  p: number;
  g: number;
  a: number;
  b: number;
}

export interface Party {
  privateKey: number;
  publicKey: number;
  receivedKey: number;
  /** Whether an honest party accepts `receivedKey`. */
  isReceivedKeyValid: boolean;
  secret: number;
}

export interface Exchange {
  alice: Party;
  bob: Party;
  /** The attacker's side of each of the two intercepted exchanges. */
  attacker: {withAlice: Party; withBob: Party} | null;
}

export const WORKED_EXAMPLE: ExchangeInput = {p: 47, g: 5, a: 12, b: 29};
export const ATTACKER_KEY = 7;

function computePower(base: number, exponent: number, modulus: number): number {
  let result = 1;
  for (; exponent > 0; exponent = Math.floor(exponent / 2)) {
    if (exponent % 2 === 1) {
      result = (result * base) % modulus;
    }
    base = (base * base) % modulus;
  }
  return result;
}

export function simulateExchange(
  {p, g, a, b}: ExchangeInput,
  attackerKey: number | null,
): Exchange {
  function createParty(privateKey: number, peerPrivateKey: number): Party {
    const receivedKey = computePower(g, peerPrivateKey, p);
    return {
      privateKey,
      publicKey: computePower(g, privateKey, p),
      receivedKey,
      isReceivedKeyValid: receivedKey > 1 && receivedKey < p - 1,
      secret: computePower(receivedKey, privateKey, p),
    };
  }

  if (attackerKey === null) {
    return {alice: createParty(a, b), bob: createParty(b, a), attacker: null};
  }
  return {
    alice: createParty(a, attackerKey),
    bob: createParty(b, attackerKey),
    attacker: {
      withAlice: createParty(attackerKey, a),
      withBob: createParty(attackerKey, b),
    },
  };
}
