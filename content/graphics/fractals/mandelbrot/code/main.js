// Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
// Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
// Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).
'use strict';

const fs = require('node:fs');

// Bada orbitę punktu (x, y) dla stałej c = (a, b).
function computeEscapeTime(x, y, a, b, limit) {
  for (let k = 1; k <= limit; k++) {
    // Nowe y trzeba obliczyć ze starego x.
    const nextX = x * x - y * y + a;
    y = 2 * x * y + b;
    x = nextX;
    // Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
    if (x * x + y * y > 4) {
      return k;
    }
  }
  return 0;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [width, height, limit] = tokens.slice(0, 3).map(Number);
  const [left, top, step] = tokens.slice(3, 6).map(Number);
  const isJulia = tokens[6] === 'J';
  const [a, b] = tokens.slice(7).map(Number);

  console.log(`P2\n${width} ${height}\n${limit}`);
  for (let row = 0; row < height; row++) {
    const y = top - row * step;
    const times = Array.from({length: width}, (_, column) => {
      const x = left + column * step;
      return isJulia
        ? computeEscapeTime(x, y, a, b, limit)
        : computeEscapeTime(0, 0, x, y, limit);
    });
    console.log(times.join(' '));
  }
}

main();
