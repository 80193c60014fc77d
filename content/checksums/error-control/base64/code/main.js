// Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
// Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
// Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
'use strict';

const fs = require('node:fs');

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function encodeBase64(data) {
  let text = '';
  for (let i = 0; i < data.length; i += 3) {
    const k = Math.min(3, data.length - i);
    const [first, second = 0, third = 0] = data.subarray(i, i + k);
    const x = (first << 16) | (second << 8) | third;
    // Grupa k bajtów daje k + 1 znaków alfabetu; reszta to dopełnienie.
    for (let j = 0; j < 4; j++) {
      text += j <= k ? ALPHABET[(x >> (18 - 6 * j)) & 63] : '=';
    }
  }
  return text;
}

// Dla niepoprawnego napisu zwraca null.
function decodeBase64(text) {
  if (text.length % 4 !== 0) {
    return null;
  }
  const data = [];
  let buffer = 0;
  let bitCount = 0;
  for (const digit of text.replace(/={1,2}$/, '')) {
    const value = ALPHABET.indexOf(digit);
    if (value < 0) {
      return null;
    }
    // Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
    buffer = ((buffer << 6) | value) & 0xfff;
    bitCount += 6;
    if (bitCount >= 8) {
      bitCount -= 8;
      data.push((buffer >> bitCount) & 0xff);
    }
  }
  return Buffer.from(data);
}

function main() {
  const [line, ...encodedLines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  console.log(encodeBase64(Buffer.from(line)));
  for (const text of encodedLines.filter(Boolean)) {
    console.log(decodeBase64(text)?.toString('hex') ?? 'BRAK');
  }
}

main();
