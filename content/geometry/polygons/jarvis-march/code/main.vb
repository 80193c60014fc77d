' Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
' Wejście: n (co najmniej 1), a potem n punktów x y.
' Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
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
    Function ComputeSquaredDistance(p As Point, q As Point) As Long
        Return (q.X - p.X) * (q.X - p.X) + (q.Y - p.Y) * (q.Y - p.Y)
    End Function

    ' Czy z punktu p widać r na prawo od q albo dokładnie za q?
    Function IsBetterCandidate(p As Point, q As Point, r As Point) As Boolean
        Dim turn = (q.X - p.X) * (r.Y - p.Y) - (q.Y - p.Y) * (r.X - p.X)
        If turn <> 0 Then
            Return turn < 0
        End If
        Return ComputeSquaredDistance(p, r) > ComputeSquaredDistance(p, q)
    End Function

    Function FindNextVertex(points As Point(), current As Point) As Point
        ' Tego kandydata pokona pierwszy punkt różny od current.
        Dim candidate = current
        For Each r In points
            If IsBetterCandidate(current, candidate, r) Then
                candidate = r
            End If
        Next
        Return candidate
    End Function

    Function JarvisMarch(points As Point()) As List(Of Point)
        ' Remis rozstrzyga X, bo do punktu ze środka boku nigdy byśmy
        ' nie wrócili.
        Dim start = points.MinBy(Function(p) (p.Y, p.X))
        Dim hull As New List(Of Point)
        Dim current = start
        Do
            hull.Add(current)
            current = FindNextVertex(points, current)
        Loop Until current.Equals(start)
        Return hull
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

        Dim hull = JarvisMarch(points)

        Console.WriteLine(hull.Count)
        For Each vertex In hull
            Console.WriteLine($"{vertex.X} {vertex.Y}")
        Next
    End Sub
End Module
