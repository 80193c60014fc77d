<?php
// Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
// Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
// Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
declare(strict_types=1);

const SEPARATORS = " \t\r\n";

final class NaiveBayes
{
    /** @var list<int> */
    private array $textCounts;
    /** @var list<int> */
    private array $wordTotals;
    /**
     * Dla każdego słowa liczby jego wystąpień w poszczególnych klasach.
     *
     * @var array<string, array<int, int>>
     */
    private array $wordCounts = [];

    public function __construct(int $classCount)
    {
        $this->textCounts = array_fill(0, $classCount, 0);
        $this->wordTotals = array_fill(0, $classCount, 0);
    }

    /** @param list<string> $words */
    public function addText(array $words, int $label): void
    {
        $this->textCounts[$label]++;
        $this->wordTotals[$label] += count($words);
        foreach ($words as $word) {
            $this->wordCounts[$word][$label] ??= 0;
            $this->wordCounts[$word][$label]++;
        }
    }

    /**
     * @param list<string> $words
     * @return list<float>
     */
    public function computeProbabilities(array $words): array
    {
        $scores = [];
        foreach (array_keys($this->textCounts) as $label) {
            $scores[] = $this->computeLogScore($words, $label);
        }
        // Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
        $bestScore = max($scores);
        $weights = array_map(
            fn(float $score): float => exp($score - $bestScore),
            $scores,
        );
        $total = array_sum($weights);
        return array_map(
            fn(float $weight): float => $weight / $total,
            $weights,
        );
    }

    /** @param list<string> $words */
    private function computeLogScore(array $words, int $label): float
    {
        $denominator = $this->wordTotals[$label] + count($this->wordCounts);
        // Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
        $score = log($this->textCounts[$label]);
        foreach ($words as $word) {
            if (isset($this->wordCounts[$word])) {
                $count = $this->wordCounts[$word][$label] ?? 0;
                $score += log(($count + 1) / $denominator);
            }
        }
        return $score;
    }
}

/** @return list<string> */
function readText(): array
{
    $length = (int) strtok(SEPARATORS);
    $words = [];
    for ($i = 0; $i < $length; $i++) {
        $words[] = strtok(SEPARATORS);
    }
    return $words;
}

function main(): void
{
    $count = (int) strtok(stream_get_contents(STDIN), SEPARATORS);
    $classCount = (int) strtok(SEPARATORS);
    $queryCount = (int) strtok(SEPARATORS);
    $model = new NaiveBayes($classCount);
    for ($i = 0; $i < $count; $i++) {
        $label = (int) strtok(SEPARATORS);
        $model->addText(readText(), $label);
    }

    for ($i = 0; $i < $queryCount; $i++) {
        $probabilities = $model->computeProbabilities(readText());
        echo array_search(max($probabilities), $probabilities, true);
        foreach ($probabilities as $probability) {
            printf(' %.4F', $probability);
        }
        echo PHP_EOL;
    }
}

main();
