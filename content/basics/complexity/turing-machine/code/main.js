// Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
// Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
// Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
'use strict';

const fs = require('node:fs');

const BLANK = '_';

// Kluczem reguły jest stan i odczytany symbol, rozdzielone spacją.
function runTuringMachine(rules, word, stepLimit) {
  // W t krokach głowica nie odejdzie dalej niż o t komórek.
  const padding = BLANK.repeat(stepLimit);
  const tape = (padding + word + padding).split('');
  let head = stepLimit;
  let state = 0;
  let stepCount = 0;
  let rule = rules.get(`${state} ${tape[head]}`);
  while (rule && stepCount < stepLimit) {
    tape[head] = rule.writtenSymbol;
    head += rule.shift;
    state = rule.nextState;
    stepCount++;
    rule = rules.get(`${state} ${tape[head]}`);
  }
  return {halted: !rule, state, stepCount, tape: trimBlanks(tape)};
}

function trimBlanks(tape) {
  const first = tape.findIndex(symbol => symbol !== BLANK);
  const last = tape.findLastIndex(symbol => symbol !== BLANK);
  return first === -1 ? '' : tape.slice(first, last + 1).join('');
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readToken = () => tokens.next().value;
  const ruleCount = Number(readToken());
  const stepLimit = Number(readToken());
  const rules = new Map();
  for (let i = 0; i < ruleCount; i++) {
    const state = Number(readToken());
    const symbol = readToken();
    rules.set(`${state} ${symbol}`, {
      nextState: Number(readToken()),
      writtenSymbol: readToken(),
      shift: readToken() === 'P' ? 1 : -1,
    });
  }

  const outcome = runTuringMachine(rules, readToken(), stepLimit);
  console.log(outcome.halted ? 'TAK' : 'NIE');
  console.log(`${outcome.state} ${outcome.stepCount}`);
  console.log(outcome.tape || BLANK);
}

main();
