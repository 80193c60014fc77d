// UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
// Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
// Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
'use strict';

const fs = require('node:fs');

// Prefiksy bajtu początkowego dla zapisów o długości 1, 2, 3 i 4.
const PREFIXES = [0x00, 0xc0, 0xe0, 0xf0];

// Zwraca 0 dla surogatów i numerów spoza zakresu.
function getEncodedLength(codePoint) {
  const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  if (isSurrogate || codePoint < 0 || codePoint > 0x10ffff) {
    return 0;
  }
  if (codePoint < 0x80) {
    return 1;
  }
  if (codePoint < 0x800) {
    return 2;
  }
  return codePoint < 0x10000 ? 3 : 4;
}

// Zwraca 0, gdy bajt nie ma żadnego z prefiksów początkowych.
function getDeclaredLength(lead) {
  if (lead < 0x80) {
    return 1;
  }
  if (lead < 0xc0 || lead >= 0xf8) {
    return 0;
  }
  if (lead < 0xe0) {
    return 2;
  }
  return lead < 0xf0 ? 3 : 4;
}

// Dla niedozwolonego numeru zwraca null.
function encodeUtf8(codePoint) {
  const length = getEncodedLength(codePoint);
  if (length === 0) {
    return null;
  }
  const bytes = Buffer.alloc(length);
  for (let i = length - 1; i > 0; i--) {
    bytes[i] = 0x80 | (codePoint & 0x3f);
    codePoint >>= 6;
  }
  bytes[0] = PREFIXES[length - 1] | codePoint;
  return bytes;
}

// Dla niepoprawnego ciągu zwraca null.
function decodeUtf8(bytes) {
  const codePoints = [];
  let start = 0;
  while (start < bytes.length) {
    const length = getDeclaredLength(bytes[start]);
    if (length === 0 || start + length > bytes.length) {
      return null;
    }
    let codePoint = bytes[start] - PREFIXES[length - 1];
    for (const continuation of bytes.subarray(start + 1, start + length)) {
      if ((continuation & 0xc0) !== 0x80) {
        return null;
      }
      codePoint = (codePoint << 6) | (continuation & 0x3f);
    }
    // Jeden warunek odrzuca zbyt długi zapis i niedozwolony numer.
    if (getEncodedLength(codePoint) !== length) {
      return null;
    }
    codePoints.push(codePoint);
    start += length;
  }
  return codePoints;
}

function formatCodePoint(codePoint) {
  return `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`;
}

function answerQuery(command, argument) {
  if (command === 'K') {
    const bytes = encodeUtf8(parseInt(argument.slice(2), 16));
    return bytes?.toString('hex').toUpperCase();
  }
  const codePoints = decodeUtf8(Buffer.from(argument, 'hex'));
  return codePoints?.map(formatCodePoint).join(' ');
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const queryCount = Number(tokens[0]);
  for (let i = 0; i < queryCount; i++) {
    console.log(answerQuery(tokens[2 * i + 1], tokens[2 * i + 2]) ?? 'BRAK');
  }
}

main();
