// Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
// Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
// Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
'use strict';

const fs = require('node:fs');

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function isLeapYear(year) {
  return (year % 4 === 0 && year % 100 !== 0) || year % 400 === 0;
}

// Styczeń ma tu numer 1, a nie 0 jak we wbudowanym typie `Date`.
function getMonthLength(month, year) {
  return month === 2 && isLeapYear(year) ? 29 : MONTH_LENGTHS[month - 1];
}

function isValidDate({day, month, year}) {
  if (year < 1 || month < 1 || month > 12) {
    return false;
  }
  return day >= 1 && day <= getMonthLength(month, year);
}

// Dzień 1 stycznia roku 1 ma numer 1.
function getDayNumber(date) {
  const years = date.year - 1;
  const leapDays =
    Math.floor(years / 4) - Math.floor(years / 100) + Math.floor(years / 400);
  let days = 365 * years + leapDays;
  // Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
  for (let month = 1; month < date.month; month++) {
    days += getMonthLength(month, date.year);
  }
  return days + date.day;
}

function countDaysBetween(first, second) {
  return getDayNumber(second) - getDayNumber(first);
}

function readDate(numbers, offset) {
  const [day, month, year] = numbers.slice(offset, offset + 3);
  return {day, month, year};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [queryCount, ...numbers] = tokens.map(Number);
  for (let i = 0; i < queryCount; i++) {
    const first = readDate(numbers, 6 * i);
    const second = readDate(numbers, 6 * i + 3);
    if (isValidDate(first) && isValidDate(second)) {
      console.log(String(countDaysBetween(first, second)));
    } else {
      console.log('BRAK');
    }
  }
}

main();
