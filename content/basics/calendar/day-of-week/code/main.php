<?php
// Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
// Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
// Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).
declare(strict_types=1);

function getDayOfWeek(int $day, int $month, int $year): int
{
    // Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
    if ($month <= 2) {
        $month += 12;
        $year--;
    }
    $monthShift = intdiv(13 * ($month + 1), 5);
    $leapYearCount = intdiv($year, 4) - intdiv($year, 100) + intdiv($year, 400);
    $yearShift = $year + $leapYearCount;
    $daysSinceSaturday = ($day + $monthShift + $yearShift) % 7;
    // Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
    return (($daysSinceSaturday + 5) % 7) + 1;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($numbers, 3) as [$day, $month, $year]) {
        echo getDayOfWeek($day, $month, $year), PHP_EOL;
    }
}

main();
