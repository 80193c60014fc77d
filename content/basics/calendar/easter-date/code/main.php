<?php
// Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
// Wejście: q, a potem q lat, od roku 1583 wzwyż.
// Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
declare(strict_types=1);

function getEasterDate(int $year): array
{
    // Przesunięcia pełni i dni tygodnia (M i N) zależą tylko od stulecia.
    $century = intdiv($year, 100);
    $solarCorrection = $century - intdiv($century, 4);
    $lunarCorrection = intdiv(8 * $century + 13, 25);
    $moonShift = (15 + $solarCorrection - $lunarCorrection) % 30;
    $weekShift = (4 + $solarCorrection) % 7;

    // Pełnia paschalna wypada $d dni po 21 marca.
    $a = $year % 19;
    $d = (19 * $a + $moonShift) % 30;
    // Nie może wypaść po 18 kwietnia ani powtórzyć daty w cyklu 19 lat.
    if ($d === 29 || ($d === 28 && $a > 10)) {
        $d--;
    }

    // Od dnia po pełni do niedzieli brakuje $e dni.
    $e = (2 * ($year % 4) + 4 * ($year % 7) + 6 * $d + $weekShift) % 7;
    $marchDay = 22 + $d + $e;
    return $marchDay <= 31 ? [$marchDay, 3] : [$marchDay - 31, 4];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_slice($tokens, 1) as $year) {
        [$day, $month] = getEasterDate((int) $year);
        echo "$day $month", PHP_EOL;
    }
}

main();
