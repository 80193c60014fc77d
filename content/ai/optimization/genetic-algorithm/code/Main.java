// Algorytm genetyczny: szuka dużego przekroju grafu.
// Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
// Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
import java.util.Arrays;
import java.util.Scanner;
import java.util.function.ToIntFunction;

public class Main {
    record Individual(int[] genes, int fitness) {}

    static final class GeneticAlgorithm {
        private static final int MULTIPLIER = 48271;
        private static final int MODULUS = Integer.MAX_VALUE;

        private final int geneCount;
        private final ToIntFunction<int[]> fitnessFunction;
        private long randomState;

        GeneticAlgorithm(int geneCount, ToIntFunction<int[]> fitnessFunction,
                         int seed) {
            this.geneCount = geneCount;
            this.fitnessFunction = fitnessFunction;
            randomState = seed;
        }

        Individual evolvePopulation(int size, int generationCount) {
            Individual[] population = new Individual[size];
            Arrays.setAll(population, i -> createRandomIndividual());
            for (int t = 0; t < generationCount; t++) {
                Individual[] nextPopulation = new Individual[size];
                // Elita przechodzi bez zmian, więc rekord nigdy nie spada.
                nextPopulation[0] = findFittest(population);
                for (int i = 1; i < size; i++) {
                    nextPopulation[i] = createChild(population);
                }
                population = nextPopulation;
            }
            return findFittest(population);
        }

        private Individual createRandomIndividual() {
            int[] genes = new int[geneCount];
            Arrays.setAll(genes, i -> generateIndex(2));
            return new Individual(genes, fitnessFunction.applyAsInt(genes));
        }

        private Individual createChild(Individual[] population) {
            int[] first = selectParent(population).genes();
            int[] second = selectParent(population).genes();
            int k = 1 + generateIndex(geneCount - 1);
            int[] genes = new int[geneCount];
            for (int i = 0; i < geneCount; i++) {
                int gene = i < k ? first[i] : second[i];
                // Mutacja zmienia średnio jeden gen potomka.
                genes[i] = generateIndex(geneCount) == 0 ? 1 - gene : gene;
            }
            return new Individual(genes, fitnessFunction.applyAsInt(genes));
        }

        private Individual selectParent(Individual[] population) {
            Individual first = population[generateIndex(population.length)];
            Individual second = population[generateIndex(population.length)];
            return findFittest(first, second);
        }

        private static Individual findFittest(Individual... individuals) {
            Individual best = individuals[0];
            for (Individual individual : individuals) {
                if (individual.fitness() > best.fitness()) {
                    best = individual;
                }
            }
            return best;
        }

        // Generator Lehmera: zwraca liczbę od 0 do bound - 1.
        private int generateIndex(int bound) {
            randomState = randomState * MULTIPLIER % MODULUS;
            return (int) (randomState % bound);
        }
    }

    record Edge(int u, int v) {}

    private static int countCutEdges(Edge[] edges, int[] genes) {
        return Arrays.stream(edges)
            .mapToInt(edge -> Math.abs(genes[edge.u()] - genes[edge.v()]))
            .sum();
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int n = input.nextInt();
        Edge[] edges = new Edge[input.nextInt()];
        int populationSize = input.nextInt();
        int generationCount = input.nextInt();
        int seed = input.nextInt();
        Arrays.setAll(edges, i -> new Edge(input.nextInt(), input.nextInt()));

        var algorithm =
            new GeneticAlgorithm(n, genes -> countCutEdges(edges, genes), seed);
        var best = algorithm.evolvePopulation(populationSize, generationCount);

        System.out.println(best.fitness());
        Arrays.stream(best.genes()).forEach(System.out::print);
        System.out.println();
    }
}
