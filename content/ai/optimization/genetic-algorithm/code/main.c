// Algorytm genetyczny: szuka dużego przekroju grafu.
// Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
// Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { MAX_GENES = 1000, MULTIPLIER = 48271, MODULUS = 2147483647 };

typedef struct {
    bool genes[MAX_GENES];
    int fitness;
} Individual;

typedef struct {
    int gene_count;
    int population_size;
    int generation_count;
    long long random_state;
    // Funkcja przystosowania dostaje dane zadania przez wskaźnik context.
    int (*compute_fitness)(const bool genes[], const void *context);
    const void *context;
} Search;

// Generator Lehmera: zwraca liczbę od 0 do bound - 1.
static int generate_index(Search *search, int bound) {
    search->random_state = search->random_state * MULTIPLIER % MODULUS;
    return (int)(search->random_state % bound);
}

static Individual create_random_individual(Search *search) {
    Individual result = {0};
    for (int i = 0; i < search->gene_count; i++) {
        result.genes[i] = generate_index(search, 2) == 1;
    }
    result.fitness = search->compute_fitness(result.genes, search->context);
    return result;
}

static int select_parent_index(Search *search, const Individual population[]) {
    int i = generate_index(search, search->population_size);
    int j = generate_index(search, search->population_size);
    return population[i].fitness >= population[j].fitness ? i : j;
}

static Individual create_child(Search *search, const Individual population[]) {
    int first = select_parent_index(search, population);
    int second = select_parent_index(search, population);
    int k = 1 + generate_index(search, search->gene_count - 1);
    Individual child = {0};
    for (int i = 0; i < search->gene_count; i++) {
        child.genes[i] = population[i < k ? first : second].genes[i];
        // Mutacja zmienia średnio jeden gen potomka.
        if (generate_index(search, search->gene_count) == 0) {
            child.genes[i] = !child.genes[i];
        }
    }
    child.fitness = search->compute_fitness(child.genes, search->context);
    return child;
}

static Individual find_fittest(const Individual population[], int size) {
    int best_index = 0;
    for (int i = 1; i < size; i++) {
        if (population[i].fitness > population[best_index].fitness) {
            best_index = i;
        }
    }
    return population[best_index];
}

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc(count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

Individual run_genetic_algorithm(Search *search) {
    int size = search->population_size;
    Individual *population = allocate_array(size, sizeof(Individual));
    for (int i = 0; i < size; i++) {
        population[i] = create_random_individual(search);
    }
    for (int t = 0; t < search->generation_count; t++) {
        Individual *next_population = allocate_array(size, sizeof(Individual));
        // Elita przechodzi bez zmian, więc rekord nigdy nie spada.
        next_population[0] = find_fittest(population, size);
        for (int i = 1; i < size; i++) {
            next_population[i] = create_child(search, population);
        }
        free(population);
        population = next_population;
    }
    Individual best = find_fittest(population, size);
    free(population);
    return best;
}

typedef struct {
    int u;
    int v;
} Edge;

typedef struct {
    Edge *edges;
    int edge_count;
} Graph;

static int count_cut_edges(const bool genes[], const void *context) {
    const Graph *graph = context;
    int count = 0;
    for (int i = 0; i < graph->edge_count; i++) {
        count += genes[graph->edges[i].u] != genes[graph->edges[i].v];
    }
    return count;
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1 || number < 0) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    Graph graph;
    Search search = {.compute_fitness = count_cut_edges, .context = &graph};
    search.gene_count = read_number();
    graph.edge_count = read_number();
    search.population_size = read_number();
    search.generation_count = read_number();
    search.random_state = read_number();
    if (search.gene_count < 2 || search.gene_count > MAX_GENES) {
        return EXIT_FAILURE;
    }
    graph.edges = allocate_array(graph.edge_count, sizeof(Edge));
    for (int i = 0; i < graph.edge_count; i++) {
        graph.edges[i].u = read_number();
        graph.edges[i].v = read_number();
    }

    Individual best = run_genetic_algorithm(&search);

    printf("%d\n", best.fitness);
    for (int i = 0; i < search.gene_count; i++) {
        putchar(best.genes[i] ? '1' : '0');
    }
    putchar('\n');
    free(graph.edges);
    return EXIT_SUCCESS;
}
