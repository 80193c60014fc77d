// Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
// Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
// Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
'use strict';

const fs = require('node:fs');

// Dokument jest napisem, a wszystkie liczby są typu BigInt.
function signDocument(document, n, d) {
  return computePower(computeDigest(document, n), d, n);
}

function verifySignature(document, signature, n, e) {
  // Bez tego warunku pasowałby także podpis powiększony o n.
  if (signature < 0n || signature >= n) {
    return false;
  }
  return computePower(signature, e, n) === computeDigest(document, n);
}

// Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
function computeDigest(document, n) {
  let digest = 1n;
  for (const byte of Buffer.from(document, 'utf8')) {
    digest = (256n * digest + BigInt(byte)) % n;
  }
  return digest;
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
  const input = fs.readFileSync(0, 'utf8');
  const [header, document, count, ...lines] = input.split(/\r?\n/);
  const [n, e, d] = header.trim().split(/\s+/).map(BigInt);
  console.log(`${computeDigest(document, n)} ${signDocument(document, n, d)}`);
  for (let i = 0; i < Number(count); i++) {
    const received = lines[2 * i];
    const signature = BigInt(lines[2 * i + 1]);
    console.log(verifySignature(received, signature, n, e) ? 'TAK' : 'NIE');
  }
}

main();
