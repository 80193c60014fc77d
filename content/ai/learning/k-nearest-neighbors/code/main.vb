' Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
' Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
' Wyjście: etykieta dla każdego zapytania.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Sample
    Public Features As Long()
    Public Label As Integer
End Structure

Module Program
    Function ComputeSquaredDistance(a As Long(), b As Long()) As Long
        Return a.Zip(b, Function(x, z) (x - z) * (x - z)).Sum()
    End Function

    Function ClassifyByNeighbors(samples As Sample(), k As Integer,
                                 query As Long()) As Integer
        ' OrderBy jest stabilne: równe odległości zachowują kolejność z danych.
        ' Take tuż po OrderBy sortuje częściowo, co bywa kwadratowe.
        Dim neighbors = samples.
            OrderBy(Function(s) ComputeSquaredDistance(s.Features, query)).
            ToArray().
            Take(k)
        Dim votes = neighbors.GroupBy(Function(s) s.Label).ToList()
        Dim mostVotes = votes.Max(Function(voters) voters.Count())
        ' Grupy stoją w kolejności swoich najbliższych przedstawicieli.
        Return votes.First(Function(voters) voters.Count() = mostVotes).Key
    End Function

    Function ReadFeatures(numbers As Queue(Of Integer),
                          dimension As Integer) As Long()
        Dim features(dimension - 1) As Long
        For j = 0 To dimension - 1
            features(j) = numbers.Dequeue()
        Next
        Return features
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As New Queue(Of Integer)(
            tokens.Select(Function(token) Integer.Parse(token)))
        Dim samples(numbers.Dequeue() - 1) As Sample
        Dim dimension = numbers.Dequeue()
        Dim k = numbers.Dequeue()
        Dim queryCount = numbers.Dequeue()
        For i = 0 To samples.Length - 1
            samples(i).Features = ReadFeatures(numbers, dimension)
            samples(i).Label = numbers.Dequeue()
        Next

        For i = 1 To queryCount
            Dim query = ReadFeatures(numbers, dimension)
            Console.WriteLine(ClassifyByNeighbors(samples, k, query))
        Next
    End Sub
End Module
