// Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
// Wejście: q, a potem q par wierszy: wzorzec i tekst.
// Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
'use strict';

const fs = require('node:fs');

const QUANTIFIERS = ['*', '+', '?'];

class ThompsonNfa {
  #states = [];
  #root;
  #pattern;
  #index = 0;

  constructor(pattern) {
    this.#pattern = pattern;
    this.#root = this.#parseAlternation();
    if (this.#index < pattern.length) {
      throw new SyntaxError("unmatched ')' in pattern");
    }
  }

  matchesText(text) {
    let active = new Set();
    this.#addClosure(active, this.#root.start);
    for (const symbol of text) {
      const nextActive = new Set();
      for (const state of active) {
        const expected = this.#states[state].symbol;
        // Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
        if (expected === symbol || expected === '.') {
          this.#addClosure(nextActive, state + 1);
        }
      }
      active = nextActive;
    }
    return active.has(this.#root.end);
  }

  #addClosure(active, state) {
    // Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
    if (active.has(state)) {
      return;
    }
    active.add(state);
    for (const target of this.#states[state].epsilonTargets) {
      this.#addClosure(active, target);
    }
  }

  #parseAlternation() {
    let result = this.#parseConcatenation();
    while (this.#peekSymbol() === '|') {
      this.#index++;
      const branch = this.#parseConcatenation();
      const outer = this.#addFragment();
      this.#embedFragment(outer, result);
      this.#embedFragment(outer, branch);
      result = outer;
    }
    return result;
  }

  #parseConcatenation() {
    if (this.#isBranchEnd()) {
      const empty = this.#addFragment();
      this.#addEpsilon(empty.start, empty.end);
      return empty;
    }
    const result = this.#parseRepetition();
    while (!this.#isBranchEnd()) {
      const part = this.#parseRepetition();
      this.#addEpsilon(result.end, part.start);
      result.end = part.end;
    }
    return result;
  }

  #parseRepetition() {
    const inner = this.#parseAtom();
    const quantifier = this.#peekSymbol();
    if (!QUANTIFIERS.includes(quantifier)) {
      return inner;
    }
    this.#index++;
    const outer = this.#addFragment();
    this.#embedFragment(outer, inner);
    if (quantifier !== '?') {
      this.#addEpsilon(inner.end, inner.start); // Powrót.
    }
    if (quantifier !== '+') {
      this.#addEpsilon(outer.start, outer.end); // Pominięcie.
    }
    return outer;
  }

  #parseAtom() {
    const symbol = this.#peekSymbol();
    if (QUANTIFIERS.includes(symbol)) {
      throw new SyntaxError('quantifier without an operand');
    }
    this.#index++;
    if (symbol !== '(') {
      return this.#addFragment(symbol);
    }
    const inner = this.#parseAlternation();
    if (this.#peekSymbol() !== ')') {
      throw new SyntaxError("unmatched '(' in pattern");
    }
    this.#index++;
    return inner;
  }

  #addFragment(symbol = null) {
    const start = this.#states.length;
    this.#states.push({symbol, epsilonTargets: []});
    this.#states.push({symbol: null, epsilonTargets: []});
    return {start, end: start + 1};
  }

  #embedFragment(outer, inner) {
    this.#addEpsilon(outer.start, inner.start);
    this.#addEpsilon(inner.end, outer.end);
  }

  #addEpsilon(source, target) {
    this.#states[source].epsilonTargets.push(target);
  }

  #isBranchEnd() {
    return ['', '|', ')'].includes(this.#peekSymbol());
  }

  #peekSymbol() {
    return this.#pattern.charAt(this.#index);
  }
}

function main() {
  const [queryCount, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  for (let i = 0; i < Number(queryCount); i++) {
    const [pattern, text] = lines.slice(2 * i, 2 * i + 2);
    try {
      console.log(new ThompsonNfa(pattern).matchesText(text) ? 'TAK' : 'NIE');
    } catch (error) {
      if (!(error instanceof SyntaxError)) {
        throw error;
      }
      console.log('BRAK');
    }
  }
}

main();
