// Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
// Wejście: q, a potem q par wierszy: tekst i wzorzec.
// Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
'use strict';

const fs = require('node:fs');

function matchWildcard(text, pattern) {
  let i = 0;
  let j = 0;
  let starIndex = -1;
  // Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
  let blockStart = 0;
  while (i < text.length) {
    if (pattern[j] === '*') {
      starIndex = j;
      blockStart = i;
      j++;
    } else if (pattern[j] === '?' || pattern[j] === text[i]) {
      i++;
      j++;
    } else if (starIndex >= 0) {
      // Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
      blockStart++;
      i = blockStart;
      j = starIndex + 1;
    } else {
      return false;
    }
  }
  // Do pustej reszty tekstu pasują już tylko gwiazdki.
  while (pattern[j] === '*') {
    j++;
  }
  return j === pattern.length;
}

function main() {
  const [header, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const answers = Array.from({length: Number(header)}, (_, query) => {
    const [text = '', pattern = ''] = lines.slice(2 * query, 2 * query + 2);
    return matchWildcard(text, pattern) ? 'TAK' : 'NIE';
  });
  console.log(answers.join('\n'));
}

main();
