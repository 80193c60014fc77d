' Algorytm genetyczny: szuka dużego przekroju grafu.
' Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
' Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Individual
    Public Genes As Integer()
    Public Fitness As Integer
End Structure

Delegate Function FitnessFunction(genes As Integer()) As Integer

NotInheritable Class GeneticAlgorithm
    Private Const Multiplier As Integer = 48271
    Private Const Modulus As Integer = Integer.MaxValue

    Private ReadOnly geneCount As Integer
    Private ReadOnly computeFitness As FitnessFunction
    Private randomState As Long

    Sub New(geneCount As Integer, computeFitness As FitnessFunction,
            seed As Integer)
        Me.geneCount = geneCount
        Me.computeFitness = computeFitness
        randomState = seed
    End Sub

    Function EvolvePopulation(
        size As Integer, generationCount As Integer) As Individual

        Dim population(size - 1) As Individual
        For i = 0 To size - 1
            population(i) = CreateRandomIndividual()
        Next
        For generation = 1 To generationCount
            Dim nextPopulation(size - 1) As Individual
            ' Elita przechodzi bez zmian, więc rekord nigdy nie spada.
            nextPopulation(0) = FindFittest(population)
            For i = 1 To size - 1
                nextPopulation(i) = CreateChild(population)
            Next
            population = nextPopulation
        Next
        Return FindFittest(population)
    End Function

    Private Function CreateRandomIndividual() As Individual
        Dim genes(geneCount - 1) As Integer
        For i = 0 To geneCount - 1
            genes(i) = GenerateIndex(2)
        Next
        Return CreateIndividual(genes)
    End Function

    Private Function CreateChild(population As Individual()) As Individual
        Dim first = SelectParent(population)
        Dim second = SelectParent(population)
        Dim k = 1 + GenerateIndex(geneCount - 1)
        Dim genes = first.Genes.Take(k).Concat(second.Genes.Skip(k)).ToArray()
        ' Mutacja zmienia średnio jeden gen potomka.
        For i = 0 To geneCount - 1
            If GenerateIndex(geneCount) = 0 Then genes(i) = 1 - genes(i)
        Next
        Return CreateIndividual(genes)
    End Function

    Private Function SelectParent(population As Individual()) As Individual
        Dim first = population(GenerateIndex(population.Length))
        Dim second = population(GenerateIndex(population.Length))
        Return FindFittest({first, second})
    End Function

    Private Function CreateIndividual(genes As Integer()) As Individual
        Dim fitness = computeFitness(genes)
        Return New Individual With {.Genes = genes, .Fitness = fitness}
    End Function

    Private Shared Function FindFittest(group As Individual()) As Individual
        Return group.MaxBy(Function(individual) individual.Fitness)
    End Function

    ' Generator Lehmera: zwraca liczbę od 0 do bound - 1.
    Private Function GenerateIndex(bound As Integer) As Integer
        randomState = randomState * Multiplier Mod Modulus
        Return CInt(randomState Mod bound)
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As New Queue(Of Integer)(
            From token In tokens Select Integer.Parse(token))
        Dim n = numbers.Dequeue()
        Dim m = numbers.Dequeue()
        Dim populationSize = numbers.Dequeue()
        Dim generationCount = numbers.Dequeue()
        Dim seed = numbers.Dequeue()
        Dim edges = numbers.Chunk(2).Take(m).ToArray()
        Dim countCutEdges As FitnessFunction =
            Function(genes) Aggregate edge In edges
                            Into Count(genes(edge(0)) <> genes(edge(1)))

        Dim algorithm As New GeneticAlgorithm(n, countCutEdges, seed)
        Dim best = algorithm.EvolvePopulation(populationSize, generationCount)

        Console.WriteLine(best.Fitness)
        Console.WriteLine(String.Join("", best.Genes))
    End Sub
End Module
