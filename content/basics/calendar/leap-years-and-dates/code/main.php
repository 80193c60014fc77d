<?php
// Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
// Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
// Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
declare(strict_types=1);

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

final class CalendarDate
{
    public function __construct(
        public readonly int $day,
        public readonly int $month,
        public readonly int $year,
    ) {}
}

function isLeapYear(int $year): bool
{
    return ($year % 4 === 0 && $year % 100 !== 0) || $year % 400 === 0;
}

function getMonthLength(int $month, int $year): int
{
    return $month === 2 && isLeapYear($year) ? 29 : MONTH_LENGTHS[$month - 1];
}

function isValidDate(CalendarDate $date): bool
{
    if ($date->year < 1 || $date->month < 1 || $date->month > 12) {
        return false;
    }
    $monthLength = getMonthLength($date->month, $date->year);
    return $date->day >= 1 && $date->day <= $monthLength;
}

// Dzień 1 stycznia roku 1 ma numer 1.
function getDayNumber(CalendarDate $date): int
{
    $years = $date->year - 1;
    $leapDays = intdiv($years, 4) - intdiv($years, 100) + intdiv($years, 400);
    $days = 365 * $years + $leapDays;
    // Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
    for ($month = 1; $month < $date->month; $month++) {
        $days += getMonthLength($month, $date->year);
    }
    return $days + $date->day;
}

function countDaysBetween(CalendarDate $first, CalendarDate $second): int
{
    return getDayNumber($second) - getDayNumber($first);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $queryCount = array_shift($numbers);
    for ($i = 0; $i < $queryCount; $i++) {
        $first = new CalendarDate(...array_slice($numbers, 6 * $i, 3));
        $second = new CalendarDate(...array_slice($numbers, 6 * $i + 3, 3));
        if (isValidDate($first) && isValidDate($second)) {
            echo countDaysBetween($first, $second), PHP_EOL;
        } else {
            echo 'BRAK', PHP_EOL;
        }
    }
}

main();
