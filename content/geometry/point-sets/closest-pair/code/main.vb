' Para najbliższych punktów metodą dziel i zwyciężaj.
' Wejście: n (co najmniej 2), a potem n punktów x y.
' Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
Option Strict On
Option Infer On

Imports System
Imports System.Globalization
Imports System.Linq

Structure Point
    Public X As Long
    Public Y As Long
End Structure

Structure Pair
    Public SquaredDistance As Long
    Public First As Point
    Public Second As Point
End Structure

Module Program
    Sub MergeByY(left As Point(), right As Point(), merged As Point())
        Dim i = 0
        Dim j = 0
        For k = 0 To merged.Length - 1
            If j = right.Length OrElse
                (i < left.Length AndAlso left(i).Y <= right(j).Y) Then
                merged(k) = left(i)
                i += 1
            Else
                merged(k) = right(j)
                j += 1
            End If
        Next
    End Sub

    Function ScanStrip(strip As Point(), best As Pair) As Pair
        For i = 0 To strip.Length - 1
            ' Ta pętla zmierzy najwyżej siedem odległości.
            For j = i + 1 To strip.Length - 1
                Dim dx = strip(j).X - strip(i).X
                Dim dy = strip(j).Y - strip(i).Y
                If dy * dy >= best.SquaredDistance Then
                    Exit For
                End If
                If dx * dx + dy * dy < best.SquaredDistance Then
                    best.SquaredDistance = dx * dx + dy * dy
                    best.First = strip(i)
                    best.Second = strip(j)
                End If
            Next
        Next
        Return best
    End Function

    ' Dostaje punkty ułożone według X, a zostawia ułożone według Y.
    Function SearchHalves(points As Point()) As Pair
        If points.Length = 1 Then
            Return New Pair With {.SquaredDistance = Long.MaxValue}
        End If
        Dim middle = points.Length \ 2
        Dim middleX = points(middle).X
        Dim left = points.Take(middle).ToArray()
        Dim right = points.Skip(middle).ToArray()
        Dim pairs = {SearchHalves(left), SearchHalves(right)}
        Dim best = pairs.MinBy(Function(candidate) candidate.SquaredDistance)

        MergeByY(left, right, points)
        Dim strip = From p In points
                    Let dx = p.X - middleX
                    Where dx * dx < best.SquaredDistance
                    Select p
        Return ScanStrip(strip.ToArray(), best)
    End Function

    Function FindClosestPair(points As Point()) As Pair
        Return SearchHalves(points.OrderBy(Function(p) p.X).ToArray())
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

        Dim closest = FindClosestPair(points)

        Console.WriteLine(closest.SquaredDistance)
        Console.WriteLine($"{closest.First.X} {closest.First.Y}")
        Console.WriteLine($"{closest.Second.X} {closest.Second.Y}")
    End Sub
End Module
