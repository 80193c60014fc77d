// Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
// Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
// Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
'use strict';

const fs = require('node:fs');

// Czy najdalsza ścieżka z r usunięciami opuszcza ten front w dół?
function isInsertion(previous, r) {
  return r === 0 || (r < previous.length && previous[r - 1] < previous[r]);
}

// Zwraca x tuż po ostatniej zmianie, przed zjazdem po skosach.
function getEntryX(previous, r) {
  return isInsertion(previous, r) ? previous[r] : previous[r - 1] + 1;
}

// Zwraca fronty wszystkich rund poza ostatnią, która sięga celu.
function findFronts(a, b) {
  const fronts = [];
  for (let d = 0; ; d++) {
    // front[r] to największe x po d zmianach, w tym r usunięciach.
    const front = [];
    for (let r = 0; r <= d; r++) {
      let x = d === 0 ? 0 : getEntryX(fronts[d - 1], r);
      let y = x - (2 * r - d);
      while (x < a.length && y < b.length && a[x] === b[y]) {
        x++;
        y++;
      }
      if (x >= a.length && y >= b.length) {
        return fronts;
      }
      front.push(x);
    }
    fronts.push(front);
  }
}

function computeMyersDiff(a, b) {
  const fronts = findFronts(a, b);
  const diff = [];
  let x = a.length;
  let y = b.length;
  for (let d = fronts.length; d > 0; d--) {
    const r = (x - y + d) / 2;
    const entryX = getEntryX(fronts[d - 1], r);
    while (x > entryX) {
      diff.push({sign: '=', text: a[--x]});
      y--;
    }
    if (isInsertion(fronts[d - 1], r)) {
      diff.push({sign: '+', text: b[--y]});
    } else {
      diff.push({sign: '-', text: a[--x]});
    }
  }
  // Został wspólny początek plików, pokonany w rundzie zerowej.
  while (x > 0) {
    diff.push({sign: '=', text: a[--x]});
  }
  return diff.reverse();
}

function main() {
  const [header, ...lines] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const [n, m] = header.trim().split(/\s+/).map(Number);
  const diff = computeMyersDiff(lines.slice(0, n), lines.slice(n, n + m));
  const editCount = diff.filter(({sign}) => sign !== '=').length;
  const output = diff.map(({sign, text}) => `${sign} ${text}`);
  console.log([editCount, ...output].join('\n'));
}

main();
