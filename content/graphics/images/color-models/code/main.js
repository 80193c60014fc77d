// Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
// Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
// Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
'use strict';

const fs = require('node:fs');

function convertRgbToHsv([r, g, b]) {
  const high = Math.max(r, g, b);
  const delta = high - Math.min(r, g, b);
  // Szarość nie ma odcienia, więc umownie przyjmujemy 0.
  if (delta === 0) {
    return [0, 0, high / 255];
  }
  let hue;
  if (high === r) {
    hue = (60 * (g - b)) / delta;
  } else if (high === g) {
    hue = 120 + (60 * (b - r)) / delta;
  } else {
    hue = 240 + (60 * (r - g)) / delta;
  }
  return [hue < 0 ? hue + 360 : hue, delta / high, high / 255];
}

function convertHsvToRgb([h, s, v]) {
  const high = 255 * v;
  const low = high * (1 - s);
  // W każdym wycinku koła barw zmienia się tylko środkowa składowa.
  const sector = Math.floor(h / 60);
  const offset = (high - low) * (h / 60 - sector);
  const channelsBySector = [
    [high, low + offset, low],
    [high - offset, high, low],
    [low, high, low + offset],
    [low, high - offset, high],
    [low + offset, low, high],
    [high, low, high - offset],
  ];
  return channelsBySector[sector % 6].map(Math.round);
}

function convertRgbToCmyk([r, g, b]) {
  const high = Math.max(r, g, b);
  if (high === 0) {
    return [0, 0, 0, 1];
  }
  return [1 - r / high, 1 - g / high, 1 - b / high, 1 - high / 255];
}

function convertCmykToRgb([c, m, y, k]) {
  const high = 255 * (1 - k);
  return [c, m, y].map(ink => Math.round(high * (1 - ink)));
}

function main() {
  const [queryCount, ...lines] = fs.readFileSync(0, 'utf8').split('\n');
  for (const line of lines.slice(0, Number(queryCount))) {
    const [model, ...tokens] = line.trim().split(/\s+/);
    const color = tokens.map(Number);
    if (model === 'RGB') {
      console.log('HSV', ...convertRgbToHsv(color).map(x => x.toFixed(3)));
      console.log('CMYK', ...convertRgbToCmyk(color).map(x => x.toFixed(3)));
    } else if (model === 'HSV') {
      console.log('RGB', convertHsvToRgb(color).join(' '));
    } else {
      console.log('RGB', convertCmykToRgb(color).join(' '));
    }
  }
}

main();
