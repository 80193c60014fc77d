// Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
// Wejście: stopień n i bok początkowego trójkąta.
// Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
'use strict';

const fs = require('node:fs');

class Turtle {
  x = 0;
  y = 0;
  // Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
  heading = 0;

  constructor(onVertex) {
    this.onVertex = onVertex;
  }

  // Zgłasza początek kroku, dzięki czemu każdy wierzchołek pojawia się raz.
  moveForward(length) {
    this.onVertex(this.x, this.y);
    const radians = (this.heading * Math.PI) / 180;
    this.x += length * Math.cos(radians);
    this.y += length * Math.sin(radians);
  }
}

// Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
function traceKochCurve(turtle, n, length) {
  if (n === 0) {
    turtle.moveForward(length);
    return;
  }
  traceKochCurve(turtle, n - 1, length / 3);
  turtle.heading += 60;
  traceKochCurve(turtle, n - 1, length / 3);
  turtle.heading -= 120;
  traceKochCurve(turtle, n - 1, length / 3);
  turtle.heading += 60;
  traceKochCurve(turtle, n - 1, length / 3);
}

function traceKochSnowflake(n, side, onVertex) {
  const turtle = new Turtle(onVertex);
  for (let i = 0; i < 3; i++) {
    traceKochCurve(turtle, n, side);
    turtle.heading -= 120;
  }
}

function main() {
  const [n, side] = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  traceKochSnowflake(n, side, (x, y) => {
    console.log(`${x.toFixed(4)} ${y.toFixed(4)}`);
  });
}

main();
