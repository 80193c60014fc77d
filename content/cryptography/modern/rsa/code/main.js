// Algorytm RSA bez dopełnienia, tylko do nauki.
// Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
// Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
'use strict';

const fs = require('node:fs');

// Liczby są typu BigInt. Gdy e nie ma odwrotności, wynikiem jest null.
function generateRsaKeys(p, q, e) {
  const d = computeInverse(e, (p - 1n) * (q - 1n));
  if (d === null) {
    return null;
  }
  const modulus = p * q;
  return {
    publicKey: {modulus, exponent: e},
    privateKey: {modulus, exponent: d},
  };
}

// Wiadomość musi być nieujemna i mniejsza od modułu.
function encryptMessage(message, publicKey) {
  return computePower(message, publicKey.exponent, publicKey.modulus);
}

function decryptMessage(ciphertext, privateKey) {
  return computePower(ciphertext, privateKey.exponent, privateKey.modulus);
}

// Rozszerzony algorytm Euklidesa: po pętli a jest równe NWD argumentów.
function computeInverse(value, modulus) {
  let [a, b] = [value, modulus];
  let [u, nextU] = [1n, 0n];
  while (b !== 0n) {
    [u, nextU] = [nextU, u - (a / b) * nextU];
    [a, b] = [b, a % b];
  }
  return a === 1n ? (u + modulus) % modulus : null;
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
  const [p, q, e, count, ...messages] = tokens.map(BigInt);
  const keys = generateRsaKeys(p, q, e);
  if (keys === null) {
    console.log('BRAK');
    return;
  }
  const {publicKey, privateKey} = keys;
  console.log(`${privateKey.modulus} ${privateKey.exponent}`);
  for (const message of messages.slice(0, Number(count))) {
    const ciphertext = encryptMessage(message, publicKey);
    console.log(`${ciphertext} ${decryptMessage(ciphertext, privateKey)}`);
  }
}

main();
