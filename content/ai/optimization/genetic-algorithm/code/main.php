<?php
// Algorytm genetyczny: szuka dużego przekroju grafu.
// Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
// Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
declare(strict_types=1);

final class Individual
{
    /** @param list<int> $genes */
    public function __construct(
        public readonly array $genes,
        public readonly int $fitness,
    ) {}
}

/** @param list<Individual> $individuals */
function findFittest(array $individuals): Individual
{
    $scores = array_column($individuals, 'fitness');
    return $individuals[array_search(max($scores), $scores, true)];
}

final class GeneticAlgorithm
{
    private const MULTIPLIER = 48271;
    private const MODULUS = 2147483647;

    /** @param Closure(list<int>): int $computeFitness */
    public function __construct(
        private readonly int $geneCount,
        private readonly Closure $computeFitness,
        private int $randomState,
    ) {}

    public function evolvePopulation(
        int $size,
        int $generationCount,
    ): Individual {
        $population = [];
        while (count($population) < $size) {
            $population[] = $this->createRandomIndividual();
        }
        for ($generation = 0; $generation < $generationCount; $generation++) {
            // Elita przechodzi bez zmian, więc rekord nigdy nie spada.
            $nextPopulation = [findFittest($population)];
            while (count($nextPopulation) < $size) {
                $nextPopulation[] = $this->createChild($population);
            }
            $population = $nextPopulation;
        }
        return findFittest($population);
    }

    private function createRandomIndividual(): Individual
    {
        $genes = [];
        while (count($genes) < $this->geneCount) {
            $genes[] = $this->generateIndex(2);
        }
        return new Individual($genes, ($this->computeFitness)($genes));
    }

    /** @param list<Individual> $population */
    private function createChild(array $population): Individual
    {
        $first = $this->selectParent($population);
        $second = $this->selectParent($population);
        $k = 1 + $this->generateIndex($this->geneCount - 1);
        $genes = [
            ...array_slice($first->genes, 0, $k),
            ...array_slice($second->genes, $k),
        ];
        // Mutacja zmienia średnio jeden gen potomka.
        foreach ($genes as $i => $gene) {
            if ($this->generateIndex($this->geneCount) === 0) {
                $genes[$i] = 1 - $gene;
            }
        }
        return new Individual($genes, ($this->computeFitness)($genes));
    }

    /** @param list<Individual> $population */
    private function selectParent(array $population): Individual
    {
        return findFittest([
            $population[$this->generateIndex(count($population))],
            $population[$this->generateIndex(count($population))],
        ]);
    }

    // Generator Lehmera: zwraca liczbę od 0 do $bound - 1.
    private function generateIndex(int $bound): int
    {
        $this->randomState =
            ($this->randomState * self::MULTIPLIER) % self::MODULUS;
        return $this->randomState % $bound;
    }
}

/**
 * @param list<array{int, int}> $edges
 * @param list<int> $genes
 */
function countCutEdges(array $edges, array $genes): int
{
    $count = 0;
    foreach ($edges as [$u, $v]) {
        $count += abs($genes[$u] - $genes[$v]);
    }
    return $count;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, , $populationSize, $generationCount, $seed] = $numbers;
    $edges = array_chunk(array_slice($numbers, 5), 2);

    $computeFitness = fn(array $genes): int => countCutEdges($edges, $genes);
    $algorithm = new GeneticAlgorithm($n, $computeFitness, $seed);
    $best = $algorithm->evolvePopulation($populationSize, $generationCount);

    echo $best->fitness, PHP_EOL;
    echo implode('', $best->genes), PHP_EOL;
}

main();
