// Deterministyczny automat skończony ze stanem początkowym 0.
// Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
// Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
'use strict';

const fs = require('node:fs');

class FiniteAutomaton {
  #transitions = [];
  #accepting = [];

  // Stany dostają kolejne numery, począwszy od 0.
  addState(targets, isAccepting) {
    this.#transitions.push(targets);
    this.#accepting.push(isAccepting);
  }

  acceptsWord(word) {
    let state = 0;
    for (const symbol of word) {
      state = this.#transitions[state].get(symbol);
      // Brak przejścia działa jak wejście do stanu martwego.
      if (state === undefined) {
        return false;
      }
    }
    return this.#accepting[state];
  }
}

function parseAutomaton(alphabet, lines) {
  const automaton = new FiniteAutomaton();
  for (const line of lines) {
    const row = line.match(/\d+/g).map(Number);
    const entries = Array.from(alphabet, (symbol, i) => [symbol, row[i]]);
    automaton.addState(new Map(entries), row.at(-1) === 1);
  }
  return automaton;
}

function main() {
  const [header, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const [stateCount, alphabet] = header.match(/\S+/g);
  const stateLines = lines.slice(0, Number(stateCount));
  const [wordCount, ...words] = lines.slice(stateLines.length);
  const automaton = parseAutomaton(alphabet, stateLines);
  for (const word of words.slice(0, Number(wordCount))) {
    console.log(automaton.acceptsWord(word) ? 'TAK' : 'NIE');
  }
}

main();
