' Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
' Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
' Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
Option Strict On
Option Infer On

Imports System
Imports System.Globalization
Imports System.Linq

Structure Clustering
    Public Cost As Double
    Public Assignment As Integer()
    Public Centers As Double()()
End Structure

Module Program
    Function ComputeSquaredDistance(a As Double(), b As Double()) As Double
        Return a.Zip(b, Function(x, y) (x - y) * (x - y)).Sum()
    End Function

    ' Przy remisie wybiera środek o mniejszym numerze.
    Function FindNearestCenter(point As Double(),
                               centers As Double()()) As Integer
        Dim distances = Array.ConvertAll(
            centers, Function(center) ComputeSquaredDistance(point, center))
        Return Array.IndexOf(distances, distances.Min())
    End Function

    Function ComputeMean(members As Double()()) As Double()
        Return Enumerable.Range(0, members(0).Length).
            Select(Function(axis) members.Average(Function(p) p(axis))).
            ToArray()
    End Function

    Sub MoveCenters(points As Double()(), assignment As Integer(),
                    centers As Double()())
        Dim clusters = Enumerable.Range(0, points.Length).
            GroupBy(Function(i) assignment(i), Function(i) points(i))
        ' Puste skupienie nie tworzy grupy, więc jego środek zostaje.
        For Each cluster In clusters
            centers(cluster.Key) = ComputeMean(cluster.ToArray())
        Next
    End Sub

    Function RunKMeans(points As Double()(),
                       initialCenters As Double()()) As Clustering
        Dim centers = initialCenters.ToArray()
        Dim assignment As Integer() = {}
        Do
            Dim nearest = Array.ConvertAll(
                points, Function(point) FindNearestCenter(point, centers))
            If nearest.SequenceEqual(assignment) Then
                Exit Do
            End If
            assignment = nearest
            MoveCenters(points, assignment, centers)
        Loop
        Dim cost = 0.0
        For i = 0 To points.Length - 1
            cost += ComputeSquaredDistance(points(i), centers(assignment(i)))
        Next
        Return New Clustering With {
            .Cost = cost, .Assignment = assignment, .Centers = centers}
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count = Integer.Parse(tokens(0))
        Dim dimension = Integer.Parse(tokens(1))
        Dim numbers = tokens.Skip(3).Select(Function(token) Double.Parse(token))
        Dim rows = numbers.Chunk(dimension).ToArray()
        Dim points = rows.Take(count).ToArray()
        Dim centers = rows.Skip(count).ToArray()

        Dim result = RunKMeans(points, centers)

        Console.WriteLine(result.Cost.ToString("F4"))
        Console.WriteLine(String.Join(" ", result.Assignment))
        For Each center In result.Centers
            Dim coordinates = center.Select(Function(x) x.ToString("F4"))
            Console.WriteLine(String.Join(" ", coordinates))
        Next
    End Sub
End Module
