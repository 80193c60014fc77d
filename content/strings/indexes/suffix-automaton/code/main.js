// Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
'use strict';

const fs = require('node:fs');

class SuffixAutomaton {
  // Pole length to długość najdłuższego podsłowa w stanie.
  #root = {next: new Map(), link: null, length: 0, occurrenceCount: 0};
  // Stany inne niż początkowy; każdy z nich ma łącze.
  #states = [];

  constructor(text) {
    let last = this.#root;
    for (const letter of text) {
      last = this.#appendLetter(last, letter);
    }
    // Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
    this.#states.sort((a, b) => b.length - a.length);
    for (const {link, occurrenceCount} of this.#states) {
      link.occurrenceCount += occurrenceCount;
    }
  }

  countSubstrings() {
    return this.#states.reduce(
      (total, {length, link}) => total + length - link.length,
      0,
    );
  }

  countOccurrences(pattern) {
    let state = this.#root;
    for (const letter of pattern) {
      state = state.next.get(letter);
      if (!state) {
        return 0;
      }
    }
    return state.occurrenceCount;
  }

  #appendLetter(last, letter) {
    const current = {
      next: new Map(),
      link: this.#root,
      length: last.length + 1,
      occurrenceCount: 1,
    };
    this.#states.push(current);
    let p = last;
    while (p && !p.next.has(letter)) {
      p.next.set(letter, current);
      p = p.link;
    }
    if (p) {
      current.link = this.#splitState(p, letter);
    }
    return current;
  }

  // Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
  #splitState(p, letter) {
    const q = p.next.get(letter);
    if (q.length === p.length + 1) {
      return q;
    }
    const clone = {
      next: new Map(q.next),
      link: q.link,
      length: p.length + 1,
      occurrenceCount: 0,
    };
    this.#states.push(clone);
    q.link = clone;
    while (p?.next.get(letter) === q) {
      p.next.set(letter, clone);
      p = p.link;
    }
    return clone;
  }
}

function main() {
  const [text, q, ...patterns] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const automaton = new SuffixAutomaton(text);
  const counts = patterns
    .slice(0, Number(q))
    .map(pattern => automaton.countOccurrences(pattern));
  console.log([automaton.countSubstrings(), ...counts].join('\n'));
}

main();
