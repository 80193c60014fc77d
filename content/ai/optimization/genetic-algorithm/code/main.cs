// Algorytm genetyczny: szuka dużego przekroju grafu.
// Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
// Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
using System;
using System.Collections.Generic;
using System.Linq;

record Individual(int[] Genes, int Fitness);

sealed class GeneticAlgorithm
{
    const int Multiplier = 48271;
    const int Modulus = int.MaxValue;

    readonly int geneCount;
    readonly Func<int[], int> computeFitness;
    long randomState;

    public GeneticAlgorithm(int geneCount, Func<int[], int> computeFitness,
                            int seed)
    {
        this.geneCount = geneCount;
        this.computeFitness = computeFitness;
        randomState = seed;
    }

    public Individual EvolvePopulation(int size, int generationCount)
    {
        var population = new List<Individual>();
        while (population.Count < size)
        {
            population.Add(CreateRandomIndividual());
        }
        for (int generation = 0; generation < generationCount; generation++)
        {
            // Elita przechodzi bez zmian, więc rekord nigdy nie spada.
            Individual elite = population.Aggregate(ChooseFitter);
            var nextPopulation = new List<Individual> { elite };
            while (nextPopulation.Count < size)
            {
                nextPopulation.Add(CreateChild(population));
            }
            population = nextPopulation;
        }
        return population.Aggregate(ChooseFitter);
    }

    Individual CreateRandomIndividual()
    {
        var genes = new int[geneCount];
        for (int i = 0; i < geneCount; i++)
        {
            genes[i] = GenerateIndex(2);
        }
        return new Individual(genes, computeFitness(genes));
    }

    Individual CreateChild(List<Individual> population)
    {
        int[] first = SelectParent(population).Genes;
        int[] second = SelectParent(population).Genes;
        int k = 1 + GenerateIndex(geneCount - 1);
        var inherited = first.Take(k).Concat(second.Skip(k));
        int[] genes = inherited.Select(MutateGene).ToArray();
        return new Individual(genes, computeFitness(genes));
    }

    // Mutacja zmienia średnio jeden gen potomka.
    int MutateGene(int gene) => GenerateIndex(geneCount) == 0 ? 1 - gene : gene;

    Individual SelectParent(List<Individual> population)
    {
        Individual first = population[GenerateIndex(population.Count)];
        Individual second = population[GenerateIndex(population.Count)];
        return ChooseFitter(first, second);
    }

    static Individual ChooseFitter(Individual first, Individual second)
    {
        return first.Fitness >= second.Fitness ? first : second;
    }

    // Generator Lehmera: zwraca liczbę od 0 do bound - 1.
    int GenerateIndex(int bound)
    {
        randomState = randomState * Multiplier % Modulus;
        return (int)(randomState % bound);
    }
}

static class Program
{
    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        int populationSize = numbers.Dequeue();
        int generationCount = numbers.Dequeue();
        int seed = numbers.Dequeue();
        int[][] edges = numbers.Chunk(2).Take(m).ToArray();

        int CountCutEdges(int[] genes)
        {
            return edges.Count(edge => genes[edge[0]] != genes[edge[1]]);
        }

        var algorithm = new GeneticAlgorithm(n, CountCutEdges, seed);
        var best = algorithm.EvolvePopulation(populationSize, generationCount);

        Console.WriteLine(best.Fitness);
        Console.WriteLine(string.Concat(best.Genes));
    }
}
