// Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
// Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
// Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.
'use strict';

const fs = require('node:fs');

class OneTimePad {
  #key;
  #usedCount = 0;

  constructor(key) {
    this.#key = key;
  }

  // Szyfruje lub odszyfrowuje. Bez zapasu klucza zwraca null.
  xorMessage(message) {
    if (this.#usedCount + message.length > this.#key.length) {
      return null;
    }
    const unusedKey = this.#key.subarray(this.#usedCount);
    // Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
    this.#usedCount += message.length;
    return message.map((byte, i) => byte ^ unusedKey[i]);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const pad = new OneTimePad(Buffer.from(tokens[0], 'hex'));
  const messageCount = Number(tokens[1]);
  for (const hex of tokens.slice(2, 2 + messageCount)) {
    const result = pad.xorMessage(Buffer.from(hex, 'hex'));
    console.log(result === null ? 'BRAK' : result.toString('hex'));
  }
}

main();
