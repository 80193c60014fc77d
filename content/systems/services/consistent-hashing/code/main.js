// Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
// Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
// Wyjście: dla każdego klucza jego serwer albo BRAK.
'use strict';

const fs = require('node:fs');

const FNV_OFFSET = 2166136261;
const FNV_PRIME = 16777619;
const MIX_MULTIPLIER = 0x45d9f3b;

class HashRing {
  #pointsPerServer;
  // Punkty są uporządkowane według pozycji, a przy remisie według nazwy.
  #points = [];

  constructor(pointsPerServer) {
    this.#pointsPerServer = pointsPerServer;
  }

  addServer(server) {
    // Ponowne dodanie serwera nie powinno powielić jego punktów.
    this.removeServer(server);
    for (let i = 0; i < this.#pointsPerServer; i++) {
      this.#points.push({position: hashText(`${server}:${i}`), server});
    }
    this.#points.sort(comparePoints);
  }

  removeServer(server) {
    this.#points = this.#points.filter(point => point.server !== server);
  }

  findServer(key) {
    if (this.#points.length === 0) {
      return undefined;
    }
    const position = hashText(key);
    let low = 0;
    let high = this.#points.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.#points[middle].position < position) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return this.#points[low % this.#points.length].server;
  }
}

function comparePoints(a, b) {
  if (a.position !== b.position) {
    return a.position - b.position;
  }
  if (a.server === b.server) {
    return 0;
  }
  // Kolejność nazw nie może zależeć od ustawień językowych klienta.
  return a.server < b.server ? -1 : 1;
}

function hashText(text) {
  let hash = FNV_OFFSET;
  for (const byte of Buffer.from(text)) {
    hash = Math.imul(hash ^ byte, FNV_PRIME);
  }
  // Bez mieszania punkty jednego serwera leżałyby blisko siebie.
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  return (hash ^ (hash >>> 16)) >>> 0;
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const [header, ...commands] = lines.map(line => line.trim().split(/\s+/));
  const [pointsPerServer, commandCount] = header.map(Number);
  const ring = new HashRing(pointsPerServer);
  for (const [command, name] of commands.slice(0, commandCount)) {
    if (command === '+') {
      ring.addServer(name);
    } else if (command === '-') {
      ring.removeServer(name);
    } else {
      console.log(ring.findServer(name) ?? 'BRAK');
    }
  }
}

main();
