// Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
// Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
// Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
'use strict';

const fs = require('node:fs');

function getNeighbors({x, y}) {
  return [
    {x, y: y - 1},
    {x: x + 1, y},
    {x, y: y + 1},
    {x: x - 1, y},
  ];
}

function floodFill(image, start, newColor) {
  const oldColor = image[start.y][start.x];
  // Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
  if (oldColor === newColor) {
    return 0;
  }
  image[start.y][start.x] = newColor;
  const queue = [start];
  for (let head = 0; head < queue.length; head++) {
    for (const {x, y} of getNeighbors(queue[head])) {
      // Odczyt spoza obrazu daje `undefined`, różne od każdego koloru.
      if (image[y]?.[x] === oldColor) {
        // Malujemy od razu, aby piksel trafił do kolejki tylko raz.
        image[y][x] = newColor;
        queue.push({x, y});
      }
    }
  }
  return queue.length;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const height = Number(tokens[1]);
  const image = tokens.slice(2, 2 + height).map(row => [...row]);
  const [x, y, newColor] = tokens.slice(2 + height);
  console.log(floodFill(image, {x: Number(x), y: Number(y)}, newColor));
  console.log(image.map(row => row.join('')).join('\n'));
}

main();
