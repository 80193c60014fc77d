<?php
// Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
// Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
// Wyjście: ocena, a pod nią dwa wiersze dopasowania.
declare(strict_types=1);

final class Scoring
{
    public function __construct(
        public readonly int $match,
        public readonly int $mismatch,
        public readonly int $gap,
    ) {}

    public function scorePair(string $x, string $y): int
    {
        return $x === $y ? $this->match : $this->mismatch;
    }
}

/** @return list<list<int>> najwyższe oceny dla wszystkich par prefiksów */
function computeScores(string $a, string $b, Scoring $scoring): array
{
    $scores = [];
    for ($j = 0; $j <= strlen($b); $j++) {
        $scores[0][$j] = $j * $scoring->gap;
    }
    for ($i = 1; $i <= strlen($a); $i++) {
        $scores[$i][0] = $i * $scoring->gap;
        for ($j = 1; $j <= strlen($b); $j++) {
            $pairScore = $scoring->scorePair($a[$i - 1], $b[$j - 1]);
            $scores[$i][$j] = max(
                $scores[$i - 1][$j - 1] + $pairScore,
                $scores[$i - 1][$j] + $scoring->gap,
                $scores[$i][$j - 1] + $scoring->gap,
            );
        }
    }
    return $scores;
}

/** @return array{int, string, string} ocena i oba wiersze dopasowania */
function alignNeedlemanWunsch(string $a, string $b, Scoring $scoring): array
{
    $scores = computeScores($a, $b, $scoring);
    $top = '';
    $bottom = '';
    $i = strlen($a);
    $j = strlen($b);
    // Kolumny powstają od końca. Na brzegu tabeli zostają już tylko przerwy.
    while ($i > 0 || $j > 0) {
        $score = $scores[$i][$j];
        $isDiagonal = false;
        if ($i > 0 && $j > 0) {
            $pairScore = $scoring->scorePair($a[$i - 1], $b[$j - 1]);
            $isDiagonal = $score === $scores[$i - 1][$j - 1] + $pairScore;
        }
        if ($isDiagonal) {
            $top .= $a[--$i];
            $bottom .= $b[--$j];
        } elseif ($i > 0 && $score === $scores[$i - 1][$j] + $scoring->gap) {
            $top .= $a[--$i];
            $bottom .= '-';
        } else {
            $top .= '-';
            $bottom .= $b[--$j];
        }
    }
    return [$scores[strlen($a)][strlen($b)], strrev($top), strrev($bottom)];
}

function main(): void
{
    $scoring = new Scoring(...fscanf(STDIN, '%d %d %d'));
    $a = trim((string) fgets(STDIN));
    $b = trim((string) fgets(STDIN));
    echo implode(PHP_EOL, alignNeedlemanWunsch($a, $b, $scoring)), PHP_EOL;
}

main();
