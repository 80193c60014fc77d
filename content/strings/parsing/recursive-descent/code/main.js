// Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
// Wejście: q, a potem q wyrażeń, po jednym w wierszu.
// Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.
'use strict';

const fs = require('node:fs');

class ExpressionError extends Error {
  constructor(index) {
    super(`invalid expression at index ${index}`);
    this.index = index;
  }
}

class RecursiveDescentParser {
  #text;
  #index = 0; // Pierwszy nieprzeczytany znak.

  constructor(text) {
    this.#text = text;
  }

  evaluateText() {
    const value = this.#parseExpression();
    if (this.#index < this.#text.length) {
      throw new ExpressionError(this.#index);
    }
    return value;
  }

  #parseExpression() {
    // Pętla zamiast rekurencji daje łączność lewostronną.
    let value = this.#parseTerm();
    for (;;) {
      if (this.#acceptSymbol('+')) {
        value += this.#parseTerm();
      } else if (this.#acceptSymbol('-')) {
        value -= this.#parseTerm();
      } else {
        return value;
      }
    }
  }

  #parseTerm() {
    let value = this.#parseFactor();
    for (;;) {
      if (this.#acceptSymbol('*')) {
        value *= this.#parseFactor();
      } else if (this.#acceptSymbol('/')) {
        const operatorIndex = this.#index - 1;
        const divisor = this.#parseFactor();
        if (divisor === 0) {
          throw new ExpressionError(operatorIndex);
        }
        value /= divisor;
      } else {
        return value;
      }
    }
  }

  #parseFactor() {
    if (this.#acceptSymbol('-')) {
      return -this.#parseFactor();
    }
    if (this.#acceptSymbol('(')) {
      const value = this.#parseExpression();
      if (!this.#acceptSymbol(')')) {
        throw new ExpressionError(this.#index);
      }
      return value;
    }
    return this.#parseNumber();
  }

  #parseNumber() {
    const start = this.#index;
    while (/\d/.test(this.#text.charAt(this.#index))) {
      this.#index++;
    }
    if (this.#index === start) {
      throw new ExpressionError(start);
    }
    return Number(this.#text.slice(start, this.#index));
  }

  #acceptSymbol(expected) {
    // Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
    while (this.#text[this.#index] === ' ') {
      this.#index++;
    }
    if (this.#text[this.#index] !== expected) {
      return false;
    }
    this.#index++;
    return true;
  }
}

function main() {
  const [queryCount, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  for (const line of lines.slice(0, Number(queryCount))) {
    try {
      console.log(new RecursiveDescentParser(line).evaluateText().toFixed(4));
    } catch (error) {
      if (!(error instanceof ExpressionError)) {
        throw error;
      }
      console.log(`BRAK ${error.index}`);
    }
  }
}

main();
