# Algorytm genetyczny: szuka dużego przekroju grafu.
# Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
# Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
import sys
from collections.abc import Callable
from typing import NamedTuple

MULTIPLIER = 48271
MODULUS = 2**31 - 1

FitnessFunction = Callable[[list[int]], int]


class Individual(NamedTuple):
    genes: list[int]
    fitness: int


def find_fittest(individuals: list[Individual]) -> Individual:
    return max(individuals, key=lambda individual: individual.fitness)


class GeneticAlgorithm:
    def __init__(
        self, gene_count: int, compute_fitness: FitnessFunction, seed: int
    ) -> None:
        self._gene_count = gene_count
        self._compute_fitness = compute_fitness
        self._random_state = seed

    def evolve_population(self, size: int, generation_count: int) -> Individual:
        population = [self._create_random_individual() for _ in range(size)]
        for _ in range(generation_count):
            children = [self._create_child(population) for _ in range(size - 1)]
            # Elita przechodzi bez zmian, więc rekord nigdy nie spada.
            population = [find_fittest(population), *children]
        return find_fittest(population)

    def _create_random_individual(self) -> Individual:
        genes = [self._generate_index(2) for _ in range(self._gene_count)]
        return Individual(genes, self._compute_fitness(genes))

    def _create_child(self, population: list[Individual]) -> Individual:
        first = self._select_parent(population)
        second = self._select_parent(population)
        k = 1 + self._generate_index(self._gene_count - 1)
        genes = first.genes[:k] + second.genes[k:]
        # Mutacja zmienia średnio jeden gen potomka.
        for i in range(self._gene_count):
            if self._generate_index(self._gene_count) == 0:
                genes[i] = 1 - genes[i]
        return Individual(genes, self._compute_fitness(genes))

    def _select_parent(self, population: list[Individual]) -> Individual:
        first = population[self._generate_index(len(population))]
        second = population[self._generate_index(len(population))]
        return find_fittest([first, second])

    def _generate_index(self, bound: int) -> int:
        """Generator Lehmera: zwraca liczbę od 0 do bound - 1."""
        self._random_state = self._random_state * MULTIPLIER % MODULUS
        return self._random_state % bound


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n, _, population_size, generation_count, seed, *endpoints = numbers
    edges = list(zip(endpoints[::2], endpoints[1::2], strict=True))

    def count_cut_edges(genes: list[int]) -> int:
        return sum(genes[u] != genes[v] for u, v in edges)

    algorithm = GeneticAlgorithm(n, count_cut_edges, seed)
    best = algorithm.evolve_population(population_size, generation_count)

    print(best.fitness)
    print(*best.genes, sep="")


if __name__ == "__main__":
    main()
