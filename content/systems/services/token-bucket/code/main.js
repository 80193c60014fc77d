// Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
// Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
// Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.
'use strict';

const fs = require('node:fs');

// Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
const UNITS_PER_TOKEN = 1000;

class TokenBucket {
  #maxUnits;
  #rate;
  #units;
  #lastRefillMs = 0;

  constructor(capacity, rate) {
    this.#maxUnits = capacity * UNITS_PER_TOKEN;
    this.#rate = rate;
    this.#units = this.#maxUnits;
  }

  // Czasy żądań nie mogą maleć, a koszt przekraczać pojemności.
  tryAcquire(nowMs, cost) {
    this.#refillTokens(nowMs);
    const costUnits = cost * UNITS_PER_TOKEN;
    if (this.#units < costUnits) {
      return false;
    }
    this.#units -= costUnits;
    return true;
  }

  // Liczy czas od ostatniego żądania i zaokrągla go w górę.
  getWaitMs(cost) {
    const missingUnits = Math.max(0, cost * UNITS_PER_TOKEN - this.#units);
    return Math.ceil(missingUnits / this.#rate);
  }

  #refillTokens(nowMs) {
    // Iloczyn traci dokładność dopiero daleko powyżej pojemności wiadra.
    const newUnits = (nowMs - this.#lastRefillMs) * this.#rate;
    this.#units = Math.min(this.#maxUnits, this.#units + newUnits);
    this.#lastRefillMs = nowMs;
  }
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').trim().split('\n');
  const rows = lines.map(line => line.trim().split(/\s+/).map(Number));
  const [[capacity, rate, requestCount], ...requests] = rows;
  const bucket = new TokenBucket(capacity, rate);
  for (const [nowMs, cost] of requests.slice(0, requestCount)) {
    const isAccepted = bucket.tryAcquire(nowMs, cost);
    console.log(isAccepted ? 'TAK' : `NIE ${bucket.getWaitMs(cost)}`);
  }
}

main();
