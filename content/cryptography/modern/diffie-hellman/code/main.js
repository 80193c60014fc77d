// Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
// Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
// Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
'use strict';

const fs = require('node:fs');

// Jedna strona wymiany. Wszystkie liczby są typu BigInt.
class DiffieHellman {
  #p;
  #privateKey;

  constructor(p, g, privateKey) {
    this.#p = p;
    this.#privateKey = privateKey;
    this.publicKey = computePower(g, privateKey, p);
  }

  computeSecret(peerKey) {
    // Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
    if (peerKey <= 1n || peerKey >= this.#p - 1n) {
      return null;
    }
    return computePower(peerKey, this.#privateKey, this.#p);
  }
}

function computePower(base, exponent, modulus) {
  let result = 1n;
  for (; exponent > 0n; exponent /= 2n) {
    if (exponent % 2n === 1n) {
      result = (result * base) % modulus;
    }
    base = (base * base) % modulus;
  }
  return result;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [p, g, count, ...privateKeys] = tokens.map(BigInt);
  for (let i = 0; i < Number(count); i++) {
    const alice = new DiffieHellman(p, g, privateKeys[2 * i]);
    const bob = new DiffieHellman(p, g, privateKeys[2 * i + 1]);
    const secrets = [
      alice.computeSecret(bob.publicKey),
      bob.computeSecret(alice.publicKey),
    ];
    if (secrets.includes(null)) {
      console.log('BRAK');
    } else {
      console.log([alice.publicKey, bob.publicKey, ...secrets].join(' '));
    }
  }
}

main();
