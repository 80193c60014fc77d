' Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
' Wejście: n (co najmniej 2), a potem n punktów x y.
' Wyjście: kwadrat największej odległości, a pod nim oba punkty.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Point
    Public X As Long
    Public Y As Long
End Structure

Module Program
    ' Podwojone pole trójkąta, dodatnie przy skręcie w lewo.
    Function ComputeTurn(a As Point, b As Point, c As Point) As Long
        Return (b.X - a.X) * (c.Y - a.Y) - (b.Y - a.Y) * (c.X - a.X)
    End Function

    ' Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg.
    Function BuildChain(points As IEnumerable(Of Point)) As List(Of Point)
        Dim chain As New List(Of Point)
        For Each p In points
            While chain.Count >= 2 AndAlso
                  ComputeTurn(chain(chain.Count - 2), chain.Last(), p) <= 0
                chain.RemoveAt(chain.Count - 1)
            End While
            chain.Add(p)
        Next
        chain.RemoveAt(chain.Count - 1)
        Return chain
    End Function

    Function BuildHull(points As Point()) As List(Of Point)
        Dim sortedPoints = (From p In points Order By p.X, p.Y).ToList()
        Dim hull = BuildChain(sortedPoints)
        sortedPoints.Reverse()
        hull.AddRange(BuildChain(sortedPoints))
        Return hull
    End Function

    Function FindFarthestPair(
        points As Point()
    ) As (SquaredDistance As Long, First As Point, Second As Point)
        Dim hull = BuildHull(points)
        Dim h = hull.Count
        Dim best = (SquaredDistance:=0L, First:=hull(0), Second:=hull(0))
        Dim j = 1
        For i = 0 To h - 1
            Dim a = hull(i)
            Dim b = hull((i + 1) Mod h)
            ' Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
            While ComputeTurn(a, b, hull((j + 1) Mod h)) >
                  ComputeTurn(a, b, hull(j))
                j = (j + 1) Mod h
            End While
            Dim dx = hull(j).X - a.X
            Dim dy = hull(j).Y - a.Y
            If dx * dx + dy * dy > best.SquaredDistance Then
                best = (dx * dx + dy * dy, a, hull(j))
            End If
        Next
        Return best
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim points(Integer.Parse(tokens(0)) - 1) As Point
        For i = 0 To points.Length - 1
            points(i).X = Long.Parse(tokens(2 * i + 1))
            points(i).Y = Long.Parse(tokens(2 * i + 2))
        Next

        Dim farthest = FindFarthestPair(points)

        Console.WriteLine(farthest.SquaredDistance)
        Console.WriteLine($"{farthest.First.X} {farthest.First.Y}")
        Console.WriteLine($"{farthest.Second.X} {farthest.Second.Y}")
    End Sub
End Module
