// Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
// Wejście: q, a potem q poleceń, każde w osobnym wierszu.
// Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
'use strict';

const fs = require('node:fs');

class SinglyLinkedList {
  #head = null;
  #tail = null;

  pushFront(value) {
    this.#head = {value, next: this.#head};
    this.#tail ??= this.#head;
  }

  pushBack(value) {
    if (this.#tail) {
      this.insertAfter(this.#tail, value);
    } else {
      this.pushFront(value);
    }
  }

  insertAfter(previous, value) {
    previous.next = {value, next: previous.next};
    if (this.#tail === previous) {
      this.#tail = previous.next;
    }
  }

  // Zwraca pierwszy węzeł o podanej wartości albo null.
  find(value) {
    let node = this.#head;
    while (node && node.value !== value) {
      node = node.next;
    }
    return node;
  }

  popFront() {
    const node = this.#head;
    if (!node) {
      return undefined;
    }
    this.#unlinkNode(null, node);
    return node.value;
  }

  remove(value) {
    let previous = null;
    for (let node = this.#head; node; node = node.next) {
      if (node.value === value) {
        this.#unlinkNode(previous, node);
        return true;
      }
      previous = node;
    }
    return false;
  }

  reverse() {
    // Od previous zaczyna się część odwrócona, a od node nietknięta.
    let previous = null;
    let node = this.#head;
    while (node) {
      const next = node.next;
      node.next = previous;
      previous = node;
      node = next;
    }
    [this.#head, this.#tail] = [this.#tail, this.#head];
  }

  *[Symbol.iterator]() {
    for (let node = this.#head; node; node = node.next) {
      yield node.value;
    }
  }

  // Głowa nie ma poprzednika, więc dla niej previous to null.
  #unlinkNode(previous, node) {
    if (previous) {
      previous.next = node.next;
    } else {
      this.#head = node.next;
    }
    if (this.#tail === node) {
      this.#tail = previous;
    }
  }
}

function runCommand(list, tokens) {
  const value = Number(tokens[1]);
  switch (tokens[0]) {
    case 'push_front':
      list.pushFront(value);
      break;
    case 'push_back':
      list.pushBack(value);
      break;
    case 'insert_after': {
      const previous = list.find(value);
      if (previous) {
        list.insertAfter(previous, Number(tokens[2]));
      } else {
        console.log('BRAK');
      }
      break;
    }
    case 'pop_front':
      console.log(list.popFront() ?? 'BRAK');
      break;
    case 'remove':
      if (!list.remove(value)) {
        console.log('BRAK');
      }
      break;
    case 'find':
      console.log(list.find(value) ? 'TAK' : 'NIE');
      break;
    case 'reverse':
      list.reverse();
      break;
  }
}

function main() {
  const [commandCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  const list = new SinglyLinkedList();
  for (const line of lines.slice(0, Number(commandCount))) {
    runCommand(list, line.trim().split(/\s+/));
  }
  console.log([...list].join(' '));
}

main();
