<?php
// Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
// Wejście: n, potem n rankingów studentów i n rankingów firm.
// Wyjście: firmy przydzielone kolejnym studentom.
declare(strict_types=1);

/**
 * @param list<list<int>> $studentPreferences
 * @param list<list<int>> $companyPreferences
 * @return list<int>
 */
function galeShapley(
    array $studentPreferences,
    array $companyPreferences,
): array {
    $n = count($studentPreferences);
    // Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
    $ranks = array_map('array_flip', $companyPreferences);
    $nextChoices = array_fill(0, $n, 0);
    $studentOfCompany = array_fill(0, $n, null);
    for ($student = 0; $student < $n; $student++) {
        $proposer = $student;
        while ($proposer !== null) {
            $company = $studentPreferences[$proposer][$nextChoices[$proposer]];
            $nextChoices[$proposer]++;
            $current = $studentOfCompany[$company];
            $rank = $ranks[$company];
            if ($current === null || $rank[$proposer] < $rank[$current]) {
                $studentOfCompany[$company] = $proposer;
                // Dalej szuka wyparty kandydat, jeśli taki był.
                $proposer = $current;
            }
        }
    }
    $companyOfStudent = array_flip($studentOfCompany);
    ksort($companyOfStudent);
    return $companyOfStudent;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) array_shift($tokens);
    $rankings = [];
    for ($i = 0; $i < 2 * $n; $i++) {
        $rankings[] = array_map('intval', array_slice($tokens, $i * $n, $n));
    }
    $studentPreferences = array_slice($rankings, 0, $n);
    $companyPreferences = array_slice($rankings, $n);

    $companies = galeShapley($studentPreferences, $companyPreferences);

    echo implode(' ', $companies), PHP_EOL;
}

main();
