// Algorytm genetyczny: szuka dużego przekroju grafu.
// Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
// Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
#include <algorithm>
#include <functional>
#include <iostream>
#include <random>
#include <utility>
#include <vector>

using Genes = std::vector<int>;
using FitnessFunction = std::function<int(const Genes&)>;

struct Individual {
    Genes genes;
    int fitness;
};

using Population = std::vector<Individual>;

bool is_less_fit(const Individual& a, const Individual& b) {
    return a.fitness < b.fitness;
}

Individual find_fittest(const Population& population) {
    return *std::max_element(population.begin(), population.end(), is_less_fit);
}

class GeneticAlgorithm {
public:
    GeneticAlgorithm(int gene_count, FitnessFunction compute_fitness, int seed)
        : gene_count_(gene_count), compute_fitness_(std::move(compute_fitness)),
          generator_(seed) {}

    Individual evolve_population(int size, int generation_count) {
        Population population;
        for (int i = 0; i < size; ++i) {
            population.push_back(create_random_individual());
        }
        for (int generation = 0; generation < generation_count; ++generation) {
            // Elita przechodzi bez zmian, więc rekord nigdy nie spada.
            Population next_population{find_fittest(population)};
            for (int i = 1; i < size; ++i) {
                next_population.push_back(create_child(population));
            }
            population = std::move(next_population);
        }
        return find_fittest(population);
    }

private:
    Individual create_random_individual() {
        Genes genes(gene_count_);
        for (int& gene : genes) {
            gene = static_cast<int>(generator_() % 2);
        }
        return {genes, compute_fitness_(genes)};
    }

    Individual create_child(const Population& population) {
        const Genes& first = select_parent(population).genes;
        const Genes& second = select_parent(population).genes;
        const auto k = 1 + generator_() % (gene_count_ - 1);
        Genes genes(first.begin(), first.begin() + k);
        genes.insert(genes.end(), second.begin() + k, second.end());
        // Mutacja zmienia średnio jeden gen potomka.
        for (int& gene : genes) {
            if (generator_() % gene_count_ == 0) {
                gene = 1 - gene;
            }
        }
        return {genes, compute_fitness_(genes)};
    }

    const Individual& select_parent(const Population& population) {
        const Individual& first = population[generator_() % population.size()];
        const Individual& second = population[generator_() % population.size()];
        return std::max(first, second, is_less_fit);
    }

    int gene_count_;
    FitnessFunction compute_fitness_;
    // Generator Lehmera o mnożniku 48271 i module 2^31 - 1.
    std::minstd_rand generator_;
};

int main() {
    int n, m, population_size, generation_count, seed;
    std::cin >> n >> m >> population_size >> generation_count >> seed;
    std::vector<std::pair<int, int>> edges(m);
    for (auto& [u, v] : edges) {
        std::cin >> u >> v;
    }
    const auto count_cut_edges = [&edges](const Genes& genes) {
        int count = 0;
        for (const auto& [u, v] : edges) {
            count += genes[u] != genes[v];
        }
        return count;
    };

    GeneticAlgorithm algorithm(n, count_cut_edges, seed);
    const Individual best =
        algorithm.evolve_population(population_size, generation_count);

    std::cout << best.fitness << '\n';
    for (int gene : best.genes) {
        std::cout << gene;
    }
    std::cout << '\n';
}
